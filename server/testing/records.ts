import { randomUUID } from 'node:crypto';

import { expectStatus, type Owner } from './client';

export const firearmFields = (changes = {}) => ({
  manufacturer: 'CZ',
  model: '75 B',
  caliber: '9mm Luger',
  serialNumber: `SN${randomUUID().slice(-12).toUpperCase()}`,
  acquiredOn: '2024-03-23',
  ...changes,
});

export const purchaseFields = (firearmId: string, changes = {}) => ({
  firearmId,
  manufacturer: 'SELLIER_BELLOT',
  caliber: '9mm Luger',
  bulletType: 'FMJ',
  boxes: 3,
  roundsPerBox: 50,
  pricePerBoxMinor: 1800,
  currency: 'EUR',
  purchasedOn: '2024-04-01',
  ...changes,
});

const add = async (owner: Owner, kind: string, body: object) =>
  expectStatus(201, await owner.call('POST', `/${kind}/${randomUUID()}`, { body, key: randomUUID() }));

export const addFirearm = (owner: Owner, changes = {}) => add(owner, 'firearms', firearmFields(changes));

export const addPurchase = (owner: Owner, firearmId: string, changes = {}) =>
  add(owner, 'purchases', purchaseFields(firearmId, changes));

/** Follows a pull to its last page. */
export async function pullAll(owner: Owner, kind: string, { since = '', limit = 5000 } = {}) {
  const items: any[] = [];
  for (let cursor = since; ;) {
    const page = expectStatus(200, await owner.call('GET', `/${kind}?since=${cursor}&limit=${limit}`));
    items.push(...page.items);
    cursor = page.cursor;
    if (!page.hasMore) return { items, cursor };
  }
}
