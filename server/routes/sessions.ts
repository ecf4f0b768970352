import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { RefreshToken } from '../auth/tokens';
import { PUBLIC } from '../http/access';
import { bodyOf, parse } from '../http/input';
import { Refusal, unauthenticated } from '../refusal';
import type { Services } from '../services';

const bodySchema = z.object({ refreshToken: z.string('The refresh token must be text.') });

export function sessionRoutes(api: FastifyInstance, { store, tokenCodec }: Services): void {
  const refreshTokenOf = (request: FastifyRequest): RefreshToken | undefined =>
    tokenCodec.readRefresh(parse(bodySchema, bodyOf(request)).refreshToken);

  api.post('/auth/refresh', PUBLIC, async (request) => {
    const token = refreshTokenOf(request);
    if (!token) throw unauthenticated();
    if (await store.sessions.renew(token)) return tokenCodec.issue(token, token.hash).tokens;
    if (await store.accounts.wasDeleted(token.uid)) throw new Refusal('ACCOUNT_DELETED', 'This account was deleted.');
    throw unauthenticated();
  });

  api.post('/auth/signout', PUBLIC, async (request, reply) => {
    const token = refreshTokenOf(request);
    if (token) await store.sessions.end(token);
    reply.code(204);
  });
}
