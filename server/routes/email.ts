import { randomInt } from 'node:crypto';

import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { CODE_INVALID_MESSAGE } from '../../src/utils/domain/protocol';
import { CODE_LENGTH, codeSchema, emailSchema } from '../../src/utils/domain/schemas';
import { signIn } from '../auth/signIn';
import { clientAddressOf, PUBLIC } from '../http/access';
import { bodyOf, parse } from '../http/input';
import { Refusal } from '../refusal';
import type { Services } from '../services';

const startSchema = z.object({ email: emailSchema });
const verifySchema = z.object({ email: emailSchema, code: codeSchema });

const randomCode = (): string => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

export function emailRoutes(api: FastifyInstance, services: Services): void {
  const { store, sendCode } = services;

  api.post('/auth/email/start', PUBLIC, async (request, reply) => {
    const { email } = parse(startSchema, bodyOf(request));
    const code = randomCode();
    await store.codes.allowSend(email, clientAddressOf(request));
    await sendCode(email, code);
    // Only now, so that a mail that fails does not end the code that the owner already has.
    await store.codes.replace(email, code);
    reply.code(204);
  });

  api.post('/auth/email/verify', PUBLIC, async (request) => {
    const { email, code } = parse(verifySchema, bodyOf(request));
    if (!(await store.codes.redeem(email, code))) throw new Refusal('CODE_INVALID', CODE_INVALID_MESSAGE);
    return signIn(services, await store.accounts.findOrCreate(email));
  });
}
