import { describeFields, formatWait } from './wording';

test('an edit is described field by field, with the serial masked and cleared fields named', () => {
  expect(describeFields({ serialNumber: 'AB123', notes: null }, false)).toEqual([
    'Serial number: …B123',
    'Notes: removed',
  ]);
});

test('a new record is described without its blank fields, and a price of zero is not blank', () => {
  const fields = { product: '', grain: null, boxes: 3, pricePerBoxMinor: 0, currency: 'EUR' };
  expect(describeFields(fields, true)).toEqual(['Boxes: 3', 'Price per box: 0.00 EUR']);
});

test.each([
  [1, '1 second'],
  [59_000, '59 seconds'],
  [61_000, '2 minutes'],
  [86_400_000, '24 hours'],
])('a wait of %i ms is %s', (milliseconds, text) => {
  expect(formatWait(milliseconds)).toBe(text);
});
