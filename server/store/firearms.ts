import type { Database } from 'better-sqlite3';

import type { FirearmFields } from '../../src/utils/domain/schemas';
import { SERIAL_DUPLICATE_MESSAGE } from '../../src/utils/domain/serial';
import { Refusal } from '../refusal';
import { bucketOf } from './bucket';
import type { RecordTable } from './records';
import { createReserveVersions } from './versions';

export function createFirearmTable(db: Database): RecordTable<FirearmFields> {
  const reserveVersions = createReserveVersions(db);
  const selectDuplicate = db.prepare(
    "SELECT 1 FROM firearms WHERE uid = ? AND serial_bucket = ? AND json ->> 'serialNumber' = ? AND id <> ?",
  );
  const upsert = db.prepare(`
    INSERT INTO firearms (id, uid, version, serial_bucket, json) VALUES (?, ?, ?, ?, ?)
    ON CONFLICT (id) DO UPDATE
    SET version = excluded.version, serial_bucket = excluded.serial_bucket, json = excluded.json`);
  const clear = db.prepare(
    'UPDATE firearms SET version = ?, serial_bucket = NULL, padding = NULL, json = NULL WHERE id = ?',
  );
  // Each marker gets its own version, so that a page of a pull can end between any two.
  const clearPurchases = db.prepare(`
    UPDATE purchases SET version = ? + doomed.place, firearm_id = NULL, json = NULL
    FROM (SELECT rowid AS row, row_number() OVER () AS place FROM purchases WHERE firearm_id = ?) AS doomed
    WHERE purchases.rowid = doomed.row`);

  return {
    save({ id, ownerUid, version, serialNumber }, json) {
      const bucket = bucketOf(serialNumber);
      if (selectDuplicate.get(ownerUid, bucket, serialNumber, id)) {
        throw new Refusal('SERIAL_DUPLICATE', SERIAL_DUPLICATE_MESSAGE);
      }
      upsert.run(id, ownerUid, version, bucket, json);
    },

    markDeleted(uid, id, version) {
      clear.run(version, id);
      reserveVersions(uid, clearPurchases.run(version, id).changes);
    },
  };
}
