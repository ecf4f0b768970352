import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const entriesOf = (folder: string) =>
  readdirSync(join(__dirname, '..', folder))
    .filter((name) => !name.startsWith('.'))
    .sort();

test('src holds exactly the five folders', () => {
  expect(entriesOf('src')).toEqual(['component', 'navigation', 'redux', 'screens', 'utils']);
});

test('src/utils holds only the folders that have import rules', () => {
  expect(entriesOf('src/utils')).toEqual(['api', 'device', 'domain', 'offline']);
});
