import { seedRange } from './seeds';

import { simulate } from './simulate';

test('a seed plays the same way again, alone or after others', async () => {
  const together = await simulate([1, 2, 3]);
  expect(await simulate([3, 2])).toEqual([together[2], together[1]]);
});

test('the seeds reach the situations that they are meant to', async () => {
  const history = (await simulate(seedRange(1, 40))).flat().join('\n');
  const situations = [
    /answers 409 to POST/,
    /answers 409 to PATCH/,
    /answers 410 to POST \/purchases/,
    /answers 410 to PATCH/,
    /answers 422/,
    /answers 401 to POST \/auth\/refresh/,
    /discards the change/,
    /is stopped: gone/,
    /is stopped: duplicate-serial/,
    /sends PATCH .*: reply lost/,
    /sends PATCH .*: request outlasts its timeout/,
    /signs in as bob/,
  ];
  expect(situations.filter((situation) => !situation.test(history))).toEqual([]);
});
