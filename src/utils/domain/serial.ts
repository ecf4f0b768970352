export const SERIAL_DUPLICATE_MESSAGE = 'This serial number is already in your safe.';

/** Shows the last four characters, but never all of a short serial. */
export function maskSerial(serialNumber: string): string {
  return `…${[...serialNumber].slice(1).slice(-4).join('')}`;
}
