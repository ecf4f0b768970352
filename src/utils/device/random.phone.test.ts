import { random } from './random';

test.each([
  ['uuid', /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/],
  ['key', /^[0-9a-f]{64}$/],
] as const)('each %s is well formed and new', (kind, form) => {
  const values = Array.from({ length: 100 }, () => random[kind]());

  expect(values.filter((value) => !form.test(value))).toEqual([]);
  expect(new Set(values).size).toBe(100);
});

test('a key never comes from Math.random', () => {
  const weakSource = jest.spyOn(Math, 'random');
  random.key();

  expect(weakSource).not.toHaveBeenCalled();
  weakSource.mockRestore();
});
