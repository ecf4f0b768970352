import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { tomorrowInUtc } from '../../src/utils/domain/dates';
import { checkFirearm, checkPurchase, idSchema } from '../../src/utils/domain/schemas';
import { sessionOf } from '../http/access';
import { bodyOf, parse, writeOf } from '../http/input';
import { orRefuse } from '../refusal';
import type { Services } from '../services';
import type { Revise } from '../store/records';

const MAX_PAGE = 5000;
const LIMIT_ERROR = `The limit must be a whole number from 1 to ${MAX_PAGE}.`;

const paramsSchema = z.object({ id: idSchema });
const pullSchema = z.object({
  since: z.string('Give one cursor at most.').optional(),
  limit: z
    .string(LIMIT_ERROR)
    .regex(/^\d*$/, LIMIT_ERROR)
    .optional()
    .transform((digits) => (digits ? Number(digits) : MAX_PAGE))
    .refine((limit) => limit >= 1 && limit <= MAX_PAGE, LIMIT_ERROR),
});

const CHECKS = { firearms: checkFirearm, purchases: checkPurchase };

const idOf = (request: FastifyRequest): string => parse(paramsSchema, request.params).id;

export function recordRoutes(api: FastifyInstance, { store, now }: Services): void {
  for (const kind of ['firearms', 'purchases'] as const) {
    const records = store[kind];

    const revisionIn = (request: FastifyRequest): Revise => {
      const changes = bodyOf(request);
      return (current) => orRefuse<object>(CHECKS[kind]({ ...current, ...changes }, tomorrowInUtc(now())));
    };

    api.get(`/${kind}`, async (request) => {
      const { since, limit } = parse(pullSchema, request.query);
      return records.pull(sessionOf(request).uid, since, limit);
    });

    api.get(`/${kind}/:id`, async (request) => records.get(sessionOf(request).uid, idOf(request)));

    api.post(`/${kind}/:id`, async (request, reply) => {
      const id = idOf(request);
      reply.code(201);
      return records.create(writeOf(request, `${kind}/${id}`), id, revisionIn(request));
    });

    api.patch(`/${kind}/:id`, async (request) => {
      const id = idOf(request);
      return records.update(writeOf(request, `${kind}/${id}`), id, revisionIn(request));
    });

    api.delete(`/${kind}/:id`, async (request, reply) => {
      const id = idOf(request);
      await records.remove(writeOf(request, `${kind}/${id}`), id);
      reply.code(204);
    });
  }
}
