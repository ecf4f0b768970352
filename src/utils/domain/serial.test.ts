import { maskSerial } from './serial';

test.each([
  ['AB123', '…B123'],
  ['CZ-0012345', '…2345'],
  ['1234', '…234'],
  ['123', '…23'],
  ['𝟏𝟐𝟑', '…𝟐𝟑'],
])('%s is masked as %s', (serial, masked) => {
  expect(maskSerial(serial)).toBe(masked);
});
