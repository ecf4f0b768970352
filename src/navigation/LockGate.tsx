import type { ReactElement } from 'react';

import { Cover } from '../component/Cover';
import { useAppSelector } from '../redux/hooks';
import { useOverviewQuery } from '../redux/ledgerQueries';
import { selectIsUnlocked } from '../redux/lockSlice';
import { LaunchFailedScreen } from '../screens/LaunchFailedScreen';
import { LockScreen } from '../screens/LockScreen';
import { OwnerNavigator } from './OwnerNavigator';

/** While the app is locked the owner's screens are not mounted at all, so nothing of them can be seen or read out. */
export function LockGate(): ReactElement {
  const { data: overview, isError, refetch } = useOverviewQuery();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  if (!overview) return isError ? <LaunchFailedScreen fault="storage" onRetry={refetch} /> : <Cover />;
  if (overview.isLockOn && !isUnlocked) return <LockScreen />;
  return <OwnerNavigator needsProfile={overview.needsProfile} />;
}
