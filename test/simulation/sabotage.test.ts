import { seedRange } from './seeds';

import type { Exchange } from '../support/exchange';
import type { Sabotage } from './run';
import { simulate } from './simulate';

const SEEDS = seedRange(1, 40);

const tamper =
  (serve: (exchange: Exchange, request: Exchange['request']) => ReturnType<Exchange['serve']>): Sabotage =>
  (fate) =>
  (exchange) =>
    fate({ ...exchange, serve: (request = exchange.request) => serve(exchange, request) });

test('a removed idempotency key is caught', async () => {
  const withoutKey = tamper((exchange, request) => {
    const { 'idempotency-key': _, ...headers } = request.headers;
    return exchange.serve({ ...request, headers });
  });
  await expect(simulate(SEEDS, withoutKey)).rejects.toThrow('was not applied exactly once');
});

test.each(['firearms', 'purchases'])('a delete marker dropped from a pull of %s is caught', async (kind) => {
  const withoutMarkers = tamper(async (exchange, request) => {
    const reply = await exchange.serve(request);
    if (!exchange.line.startsWith(`GET /${kind}`) || reply.status !== 200) return reply;
    const page = JSON.parse(reply.text!);
    return { ...reply, text: JSON.stringify({ ...page, items: page.items.filter(({ deleted }) => !deleted) }) };
  });
  await expect(simulate(SEEDS, withoutMarkers)).rejects.toThrow(`differs from the model in its ${kind}`);
});
