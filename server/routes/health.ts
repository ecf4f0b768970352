import type { FastifyInstance } from 'fastify';

import { PUBLIC } from '../http/access';

export function healthRoute(api: FastifyInstance): void {
  api.get('/health', PUBLIC, async () => ({ status: 'ok' }));
}
