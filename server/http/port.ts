import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

/** With PORT=0 the port is known only once the server listens. */
export function listeningPort({ server }: FastifyInstance): number | undefined {
  return (server.address() as AddressInfo | null)?.port;
}
