import type { FastifyInstance } from 'fastify';

import { checkProfile } from '../../src/utils/domain/schemas';
import { sessionOf } from '../http/access';
import { bodyOf, writeOf } from '../http/input';
import { orRefuse, Refusal } from '../refusal';
import type { Services } from '../services';

export function accountRoutes(api: FastifyInstance, { store }: Services): void {
  api.get('/profile', async (request) => {
    const { profile } = await store.accounts.identity(sessionOf(request).uid);
    if (!profile) throw new Refusal('NOT_FOUND', 'This account has no profile yet.');
    return profile;
  });

  api.put('/profile', async (request) => {
    const changes = bodyOf(request);
    return store.accounts.saveProfile(writeOf(request, 'profile'), (current) =>
      orRefuse(checkProfile({ ...current, ...changes })),
    );
  });

  api.delete('/account', async (request, reply) => {
    await store.accounts.erase(sessionOf(request).uid);
    reply.code(204);
  });
}
