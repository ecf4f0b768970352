import { Agent, request } from 'node:http';

import type { Transport } from './client';

/** Over `node:http`, because the React Native test environments replace `fetch`. */
export function httpTransport(origin: string): Transport {
  const agent = new Agent({ keepAlive: true });
  return ({ method, path, headers, payload }) =>
    new Promise((resolve, reject) => {
      const outgoing = request(origin + path, { method, headers, agent }, (reply) => {
        const chunks: Buffer[] = [];
        reply.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
        reply.on('end', () =>
          resolve({ status: reply.statusCode!, headers: reply.headers, text: Buffer.concat(chunks).toString() }),
        );
      });
      outgoing.on('error', reject).end(payload);
    });
}
