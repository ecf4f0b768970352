import { suggestCalibers, suggestCountries, suggestCurrencies } from './suggestions';

const values = (suggestions) => suggestions.map(({ value }) => value);

test('calibers follow the manufacturer and narrow as the owner types', () => {
  expect(values(suggestCalibers('SMITH_WESSON', '38 sp'))).toEqual(['.38 Special']);
  expect(values(suggestCalibers('CZ', '38 sp'))).toEqual([]);
  expect(values(suggestCalibers('CZ', '9 MM'))).toEqual(['9mm Luger']);
});

test('the best match comes first', () => {
  expect(values(suggestCountries('de'))[0]).toBe('Germany');
  expect(values(suggestCountries('slov'))).toEqual(['Slovenia', 'Slovakia']);
  expect(values(suggestCurrencies('yen'))[0]).toBe('JPY');
  expect(values(suggestCurrencies('€'))[0]).toBe('EUR');
});
