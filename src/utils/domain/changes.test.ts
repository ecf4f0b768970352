import { changedFields } from './changes';

const before = { boxes: 3, roundsPerBox: 50, pricePerBoxMinor: 1800, currency: 'EUR', seller: 'Shop', notes: null };

test.each([
  [{}, {}],
  [{ seller: null }, { seller: null }],
  [{ boxes: 4 }, { boxes: 4, roundsPerBox: 50 }],
  [{ currency: 'USD' }, { pricePerBoxMinor: 1800, currency: 'USD' }],
])('changing %j sends %j', (edit, sent) => {
  expect(changedFields(before, { ...before, ...edit })).toEqual(sent);
});
