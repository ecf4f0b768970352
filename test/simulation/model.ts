// What the register should hold, from what owners saved and the order in which the server accepted it.
// It shares no code with the app or the server, and takes no field from a request or a reply.
import { isDeepStrictEqual } from 'node:util';

export type Fields = Record<string, any>;

export interface Save {
  phone: number;
  owner: string;
  kind: 'firearms' | 'purchases' | 'profile';
  id: string;
  firearmId?: string;
  isDelete?: boolean;
  fields: Fields;
  key: string;
  isApplied?: boolean;
  /** The phone has heard that the server is done with it. */
  isConfirmed?: boolean;
  /** The owner was warned and chose to give it up. */
  isDiscarded?: boolean;
}

interface Kept extends Pick<Save, 'owner' | 'kind' | 'firearmId'> {
  fields: Fields;
}

const TOGETHER = {
  boxes: 'roundsPerBox',
  roundsPerBox: 'boxes',
  pricePerBoxMinor: 'currency',
  currency: 'pricePerBoxMinor',
};

/** The fields that an edit is meant to set. */
export function intendedChange(opened: Fields, saved: Fields): Fields {
  const changed = Object.keys(saved).filter((name) => saved[name] !== opened[name]);
  return Object.fromEntries(
    changed.flatMap((name) => [name, TOGETHER[name] ?? name]).map((name) => [name, saved[name]]),
  );
}

export function totalsOf(purchases: Fields[]) {
  const spent: Record<string, bigint> = {};
  for (const { boxes, pricePerBoxMinor: price, currency } of purchases) {
    if (price !== null) spent[currency] = (spent[currency] ?? 0n) + BigInt(boxes) * BigInt(price);
  }
  return {
    totalRounds: purchases.reduce((sum, { boxes, roundsPerBox }) => sum + boxes * roundsPerBox, 0),
    purchaseCount: purchases.length,
    totalSpentMinor: Object.fromEntries(Object.entries(spent).map(([currency, sum]) => [currency, String(sum)])),
    lastPurchaseOn:
      purchases
        .map(({ purchasedOn }) => purchasedOn)
        .sort()
        .at(-1) ?? null,
  };
}

export const merged = (saves: Save[]): Fields => Object.assign({}, ...saves.map(({ fields }) => fields));

export class Model {
  readonly saves: Save[] = [];
  private readonly kept = new Map<string, Kept>();
  private readonly deleted = new Set<string>();
  private readonly carried = new Map<string, Save[]>();
  private readonly acceptedKeys = new Set<string>();
  private readonly notices: { phone: number; owner: string; fields: Fields }[] = [];

  ownerOf(id: string) {
    return this.saves.find((save) => save.id === id)?.owner;
  }

  /** A request carries its own save, and any earlier refused ones that it replaces. */
  carriedBy(key: string): Save[] | undefined {
    const save = this.saves.find((each) => each.key === key);
    if (save && !this.carried.has(key)) {
      const history = this.historyOf(save);
      this.carried.set(key, [
        ...history.slice(0, history.indexOf(save)).filter(({ isConfirmed }) => !isConfirmed),
        save,
      ]);
    }
    return this.carried.get(key);
  }

  /** False for a key that was accepted before, which must change nothing. */
  accepted(key: string) {
    if (this.acceptedKeys.has(key)) return false;
    this.acceptedKeys.add(key);
    const saves = this.carriedBy(key)!;
    for (const save of saves) save.isApplied = true;
    const { id, owner, kind, firearmId, isDelete } = saves.at(-1)!;
    if (isDelete) this.deleted.add(id);
    else this.kept.set(id, { owner, kind, firearmId, fields: { ...this.kept.get(id)?.fields, ...merged(saves) } });
    return true;
  }

  confirmed(key: string) {
    for (const save of this.carriedBy(key)!) save.isConfirmed = true;
  }

  discarded(phone: number, isMeant: (save: Save) => boolean) {
    for (const save of this.saves)
      if (save.phone === phone && !save.isConfirmed && isMeant(save)) save.isDiscarded = true;
  }

  told(phone: number, owner: string, fields: Fields) {
    this.notices.push({ phone, owner, fields });
  }

  /** An owner's live records by id. */
  records(owner: string, kind: Save['kind']): Record<string, Fields> {
    const live = [...this.kept].filter(
      ([id, record]) => record.owner === owner && record.kind === kind && !this.isDeleted({ ...record, id }),
    );
    return Object.fromEntries(live.map(([id, { fields }]) => [id, fields]));
  }

  /** Saves that were not applied, superseded by a delete, reported as lost or knowingly discarded. */
  unaccounted(): Save[] {
    return this.saves.filter((save) => {
      if (save.isApplied || save.isDiscarded) return false;
      if (save.isDelete) return !save.isConfirmed && !this.isDeleted(save) && !this.isDeletedLaterOnItsPhone(save);
      if (Object.keys(save.fields).length === 0 || this.isDeletedLaterOnItsPhone(save)) return false;
      return !(this.isDeleted(save) && this.wasReported(save));
    });
  }

  private isDeleted({ id, firearmId }: Pick<Save, 'id' | 'firearmId'>) {
    return this.deleted.has(id) || this.deleted.has(firearmId!);
  }

  private isDeletedLaterOnItsPhone(save: Save) {
    const later = this.saves.slice(this.saves.indexOf(save) + 1);
    return later.some(
      ({ isDelete, phone, id }) => isDelete && phone === save.phone && [save.id, save.firearmId].includes(id),
    );
  }

  private historyOf({ phone, id }: Save) {
    return this.saves.filter((save) => save.phone === phone && save.id === id && !save.isDiscarded);
  }

  /** A notice has exactly the fields of the save, or of a run of saves that were merged after a refusal. */
  private wasReported(save: Save) {
    const history = this.historyOf(save);
    const place = history.indexOf(save);
    const runs = history
      .slice(0, place + 1)
      .flatMap((_, first) => history.slice(place).map((_, extra) => merged(history.slice(first, place + extra + 1))));
    return this.notices.some(
      ({ phone, owner, fields }) =>
        phone === save.phone && owner === save.owner && runs.some((run) => isDeepStrictEqual(run, { ...fields })),
    );
  }
}
