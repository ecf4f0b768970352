import { type AmmoMaker, type BulletType, type FirearmMaker, isSameCaliber } from './catalog';
import { COUNTRIES, findCountry } from './countries';
import { CURRENCIES, findCurrency } from './currencies';
import { type Day, formatDay, laterDay } from './dates';
import { formatAmount, parsePrice } from './money';
import { parseNumber } from './numerals';
import {
  check,
  type Checked,
  checkFirearm,
  checkProfile,
  checkPurchase,
  type FirearmFields,
  type ProfileFields,
  type PurchaseFields,
  quantitySchema,
} from './schemas';
import { searchKey } from './search';
import { costOf, roundsOf } from './stats';

/** A form holds what was typed, as text, under the name of the field that it becomes. */
type Typed<Fields> = Record<keyof Fields, string>;

type ProfileValues = Typed<Omit<ProfileFields, 'appLock'>>;
type FirearmValues = Typed<Omit<FirearmFields, 'condition'>> & { manufacturer: FirearmMaker };
export type PurchaseValues = Typed<PurchaseFields> & { manufacturer: AmmoMaker; bulletType: BulletType };

export function toProfileValues({ displayName = '', country }: Partial<ProfileFields>): ProfileValues {
  return { displayName, country: findCountry(country ?? '')?.name ?? '' };
}

export function readProfileForm({ displayName, country }: ProfileValues): Checked<ProfileFields> {
  const typed = searchKey(country);
  const named = COUNTRIES.filter(({ names }) => names.some((name) => searchKey(name) === typed));
  // A name that two countries go by is left for the owner to settle.
  const match = named.length > 1 ? named.find(({ name }) => searchKey(name) === typed) : named[0];
  return checkProfile({ displayName, country: match?.code ?? country });
}

export function toFirearmValues(firearm: Partial<FirearmFields>): FirearmValues {
  const { manufacturer = 'CZ', model = '', caliber = '', serialNumber = '', acquiredOn = '', notes } = firearm;
  return { manufacturer, model, caliber, serialNumber, acquiredOn, notes: notes ?? '' };
}

export function readFirearmForm(values: FirearmValues, today: Day, savedDay?: Day): Checked<FirearmFields> {
  return checkFirearm(values, laterDay(today, savedDay));
}

export function toPurchaseValues(purchase: Partial<PurchaseFields>): PurchaseValues {
  const { pricePerBoxMinor: price, currency } = purchase;
  return {
    firearmId: purchase.firearmId ?? '',
    manufacturer: purchase.manufacturer ?? 'SELLIER_BELLOT',
    product: purchase.product ?? '',
    caliber: purchase.caliber ?? '',
    bulletType: purchase.bulletType ?? 'FMJ',
    grain: String(purchase.grain ?? ''),
    boxes: String(purchase.boxes ?? 1),
    roundsPerBox: String(purchase.roundsPerBox ?? ''),
    pricePerBoxMinor: price != null && currency ? formatAmount(price, currency) : '',
    currency: currency ?? '',
    purchasedOn: purchase.purchasedOn ?? '',
    seller: purchase.seller ?? '',
    notes: purchase.notes ?? '',
  };
}

/** Text that is no whole number is passed on as it is, for the schema to refuse with the field's own message. */
function readCount(typed: string): number | string | null {
  if (typed.trim() === '') return null;
  const number = parseNumber(typed, 0);
  return number.ok ? number.scaled : typed;
}

function currencyCode(typed: string): string {
  const currency = findCurrency(typed) ?? CURRENCIES.find(({ name }) => searchKey(name) === searchKey(typed));
  return currency?.code ?? typed;
}

function quantityOf({ boxes, roundsPerBox }: PurchaseValues): Record<string, unknown> {
  return { boxes: readCount(boxes), roundsPerBox: readCount(roundsPerBox) };
}

export function readPurchaseForm(values: PurchaseValues, today: Day, savedDay?: Day): Checked<PurchaseFields> {
  const currency = currencyCode(values.currency);
  const price = parsePrice(values.pricePerBoxMinor, currency);
  const checked = checkPurchase(
    {
      ...values,
      ...quantityOf(values),
      grain: readCount(values.grain),
      // Any price will do for one that cannot be read: it lets the schema ask for a missing currency.
      pricePerBoxMinor: price.ok ? price.minor : 0,
      currency: price.ok && price.minor === null ? null : currency,
    },
    laterDay(today, savedDay),
  );
  if (price.ok || !findCurrency(currency)) return checked;
  return { ok: false, fields: { ...(checked.ok ? {} : checked.fields), pricePerBoxMinor: price.message } };
}

export function caliberWarning(typed: string, firearm: FirearmFields): string | null {
  return typed.trim() === '' || isSameCaliber(typed, firearm.caliber) ? null : 'Caliber differs from this firearm';
}

export function purchaseDateWarning(day: Day, { acquiredOn }: FirearmFields): string | null {
  return day === '' || day >= acquiredOn
    ? null
    : `This is before the firearm was acquired, on ${formatDay(acquiredOn)}.`;
}

export interface LiveTotal {
  rounds: number | null;
  costMinor: number | null;
  currency: string;
}

/** The total of a half-filled form. A part that cannot be worked out yet is null. */
export function liveTotal(values: PurchaseValues): LiveTotal {
  const currency = currencyCode(values.currency);
  const quantity = check(quantitySchema, quantityOf(values));
  const price = parsePrice(values.pricePerBoxMinor, currency);
  return {
    rounds: quantity.ok ? roundsOf(quantity.value) : null,
    costMinor: quantity.ok && price.ok ? costOf({ ...quantity.value, pricePerBoxMinor: price.minor }) : null,
    currency,
  };
}
