import { CALIBERS, type Maker } from './catalog';
import { COUNTRIES } from './countries';
import { CURRENCIES } from './currencies';
import { searchKey } from './search';

export interface Suggestion {
  label: string;
  /** What choosing it puts in the field. */
  value: string;
}

const MOST_SUGGESTIONS = 8;
const COMMON_CURRENCIES = ['EUR', 'USD', 'CZK', 'GBP', 'CHF', 'PLN', 'CAD', 'BRL'];

const plain = (value: string): Suggestion => ({ label: value, value });
const keyOf = (text: string): string => searchKey(text).replace(/ /g, '');

/** Options with a name that is what was typed come first, then those that start with it, then those that contain it. */
function narrow<T>(options: readonly T[], namesOf: (option: T) => string[]): (typed: string) => T[] {
  let keyed: { option: T; keys: string[] }[] | undefined;
  return (typed) => {
    const all = (keyed ??= options.map((option) => ({ option, keys: namesOf(option).map(keyOf) })));
    const query = keyOf(typed);
    const tests = [
      (key: string) => key === query,
      (key: string) => key.startsWith(query),
      (key: string) => key.includes(query),
    ];
    return [...new Set(tests.flatMap((test) => all.filter(({ keys }) => keys.some(test))))].map(({ option }) => option);
  };
}

const narrowCountries = narrow(COUNTRIES, ({ code, names }) => [...names, code]);
const narrowCurrencies = narrow(CURRENCIES, ({ code, name, symbol }) => [code, name, symbol]);

/** Once a caliber of the list is in the field, the others are offered again, so that it can be swapped in one tap. */
export function suggestCalibers(maker: Maker, typed: string): Suggestion[] {
  const calibers = CALIBERS[maker];
  if (calibers.includes(typed)) return calibers.filter((caliber) => caliber !== typed).map(plain);
  return narrow(calibers, (caliber) => [caliber])(typed).map(plain);
}

export function suggestCountries(typed: string): Suggestion[] {
  if (typed.trim() === '') return [];
  const names = narrowCountries(typed).map(({ name }) => name);
  return names.includes(typed) ? [] : names.slice(0, MOST_SUGGESTIONS).map(plain);
}

export function suggestCurrencies(typed: string): Suggestion[] {
  if (typed.trim() === '' || COMMON_CURRENCIES.includes(typed)) {
    return COMMON_CURRENCIES.filter((code) => code !== typed).map(plain);
  }
  return narrowCurrencies(typed)
    .slice(0, MOST_SUGGESTIONS)
    .map(({ code, name }) => ({ label: `${code} · ${name}`, value: code }));
}
