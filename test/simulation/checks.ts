import assert from 'node:assert';

import type { Owner } from '../../server/testing/client';
import { pullAll } from '../../server/testing/records';
import { editedForm } from '../support/fields';
import { type Fields, totalsOf } from './model';
import type { Run } from './run';
import type { User } from './user';

/** Through JSON, because objects from Jest's sandbox and from Node differ in their prototypes. */
function assertSame(actual: unknown, expected: unknown, what: string) {
  const [plainActual, plainExpected] = JSON.parse(JSON.stringify([actual, expected]));
  try {
    assert.deepStrictEqual(plainActual, plainExpected);
  } catch (error) {
    throw new Error(`${what}\n${(error as Error).message}`);
  }
}

const fieldsById = (records: Fields[]) =>
  Object.fromEntries(records.map((record) => [record.id, editedForm(record, {})]));

const profileFields = (profile?: Fields) =>
  profile && { displayName: profile.displayName, country: profile.country ?? null };

function assertHolds({ model }: Run, owner: string, holder: string, held: Record<string, any>) {
  for (const kind of ['firearms', 'purchases'] as const) {
    assertSame(fieldsById(held[kind]), model.records(owner, kind), `${holder} differs from the model in its ${kind}`);
  }
  const expected = model.records(owner, 'profile')[owner];
  assertSame(profileFields(held.profile), profileFields(expected), `${holder} differs from the model in its profile`);
}

/** Holds at any moment: the phone shows only its owner's records, and totals that fit the purchases listed. */
export async function checkScreens({ model }: Run, user: User) {
  const safe = await user.phone.shows.safe();
  for (const { record, stats, totalRounds, lastPurchaseOn, purchases } of safe) {
    const listed = purchases.map((purchase) => purchase.record);
    for (const { id } of [record, ...listed])
      assert(model.ownerOf(id) === user.owner, "another owner's record is shown");
    assertSame({ ...stats, lastPurchaseOn }, totalsOf(listed), 'a total is wrong');
    assert(totalRounds === stats.totalRounds, 'a card and its detail screen differ');
  }
  return safe;
}

export async function checkPhone(run: Run, user: User) {
  const safe = await checkScreens(run, user);
  const { profile, unsentCount, isLoaded } = await user.phone.shows.overview();
  assert(
    isLoaded && unsentCount === 0 && safe.every(({ syncState }) => syncState === 'synced'),
    'a sync did not finish',
  );
  assertHolds(run, user.owner!, `phone ${user.number}`, {
    firearms: safe.map(({ record }) => record),
    purchases: safe.flatMap(({ purchases }) => purchases.map(({ record }) => record)),
    profile: profile?.record,
  });
}

export async function checkServer(run: Run, account: Owner) {
  const live = async (kind: string) => (await pullAll(account, kind)).items.filter(({ deleted }) => !deleted);
  const profile = await account.call('GET', '/profile');
  const firearms = await live('firearms');
  assert(new Set(firearms.map(({ serialNumber }) => serialNumber)).size === firearms.length, 'a serial is held twice');
  assertHolds(run, account.email, 'the server', {
    firearms,
    purchases: await live('purchases'),
    profile: profile.status === 200 ? profile.body : undefined,
  });
}

export function checkNothingLost({ model }: Run) {
  assertSame(model.unaccounted(), [], 'a save was lost without a word');
}
