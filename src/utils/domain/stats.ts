import type { Day } from './dates';
import type { PurchaseFields } from './schemas';

export interface FirearmStats {
  totalRounds: number;
  /** Digits as text by currency code, because a sum can pass what a number holds exactly. */
  totalSpentMinor: Record<string, string>;
  purchaseCount: number;
}

export interface CardStats {
  totalRounds: number;
  lastPurchaseOn: Day | null;
}

export function roundsOf({ boxes, roundsPerBox }: Pick<PurchaseFields, 'boxes' | 'roundsPerBox'>): number {
  return boxes * roundsPerBox;
}

export function costOf({ boxes, pricePerBoxMinor }: Pick<PurchaseFields, 'boxes' | 'pricePerBoxMinor'>): number | null {
  return pricePerBoxMinor === null ? null : boxes * pricePerBoxMinor;
}
