import { countries } from 'countries-list';

export interface Country {
  code: string;
  name: string;
  nativeName: string;
}

export const COUNTRIES: readonly Country[] = Object.entries(countries)
  .filter(([, country]) => !country.userAssigned)
  .map(([code, { name, native }]) => ({ code, name, nativeName: native }));

const byCode = new Map(COUNTRIES.map((country) => [country.code, country]));

export function findCountry(code: string): Country | undefined {
  return byCode.get(code);
}
