/** Letters whose stroke is part of the character, so that decomposing leaves it on. */
const STROKED: Record<string, string> = { Ł: 'L', Ø: 'O', Đ: 'D', Ħ: 'H' };

/** Folds away case, accents and outer spaces. Text matches a query when its key contains the query's key. */
export function searchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ŁØĐĦ]/g, (letter) => STROKED[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}
