import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { Firearm, Purchase } from '../utils/domain/records';
import type { FirearmStats } from '../utils/domain/stats';
import type { Scope } from '../utils/offline/ledger';
import { type FlaggedRecord, type Overview, readOverview } from '../utils/offline/overview';
import {
  type FirearmCardView,
  LIST_START,
  type Listed,
  listFirearms,
  listPurchases,
  type ListPosition,
  PAGE_SIZE,
  readFirearm,
  readPurchase,
  readStats,
  type RecordView,
  type Refusal,
  type SafeFilter,
} from '../utils/offline/views';
import type { Runtime } from './runtime';

export type { FlaggedRecord, Listed, RecordView, Refusal };

type ReadResult<T> = { data: T } | { error: string };

/** Every query reads the signed-in owner's ledger, and is read again when anything in it changes. */
function fromLedger<Arg, T>(read: (scope: Scope, arg: Arg) => Promise<T>) {
  return {
    providesTags: ['Ledger' as const],
    async queryFn(arg: Arg, { extra }: BaseQueryApi): Promise<ReadResult<T>> {
      try {
        return { data: await (extra as Runtime).owner.ledger.read((scope) => read(scope, arg)) };
      } catch (error) {
        return { error: String(error) };
      }
    },
  };
}

function pagesFromLedger<Arg, T extends Listed<unknown>>(
  list: (scope: Scope, arg: Arg, after: ListPosition) => Promise<T[]>,
) {
  return {
    ...fromLedger((scope, { queryArg, pageParam }: { queryArg: Arg; pageParam: ListPosition }) =>
      list(scope, queryArg, pageParam),
    ),
    infiniteQueryOptions: {
      initialPageParam: LIST_START,
      getNextPageParam: (page: T[]) => page[PAGE_SIZE - 1]?.position,
    },
  };
}

/** SQLite is the truth on the device. These queries keep in the store only what a mounted screen shows. */
export const ledgerQueries = createApi({
  reducerPath: 'ledger',
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: ['Ledger'],
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    overview: build.query<Overview, void>(fromLedger(readOverview)),
    firearm: build.query<RecordView<Firearm> | null, string>(fromLedger(readFirearm)),
    purchase: build.query<RecordView<Purchase> | null, string>(fromLedger(readPurchase)),
    stats: build.query<FirearmStats, string>(fromLedger(readStats)),
    firearms: build.infiniteQuery<FirearmCardView[], SafeFilter, ListPosition>(pagesFromLedger(listFirearms)),
    purchases: build.infiniteQuery<Listed<Purchase>[], string, ListPosition>(pagesFromLedger(listPurchases)),
  }),
});

export const ledgerChanged = () => ledgerQueries.util.invalidateTags(['Ledger']);

export const {
  useOverviewQuery,
  useFirearmQuery,
  usePurchaseQuery,
  useStatsQuery,
  useFirearmsInfiniteQuery,
  usePurchasesInfiniteQuery,
} = ledgerQueries;
