import { type ReactElement, useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../component/Button';
import { FirearmHeader } from '../component/FirearmHeader';
import { IconButton } from '../component/IconButton';
import { PurchaseRow } from '../component/PurchaseRow';
import { Screen } from '../component/Screen';
import { SectionTitle } from '../component/Section';
import { StatsRow } from '../component/StatsRow';
import { Empty } from '../component/StatusPanel';
import { space } from '../component/theme';
import type { OwnerScreenProps } from '../navigation/routes';
import { deleteRecord } from '../redux/edits';
import { useAppDispatch } from '../redux/hooks';
import { useFirearmQuery, usePurchasesInfiniteQuery, useStatsQuery } from '../redux/ledgerQueries';
import { alsoRemoved, firearmTitle } from '../utils/domain/wording';
import { ConfirmedAction } from './parts/ConfirmedAction';
import { Notices } from './parts/Notices';
import { RefusalBanner } from './parts/RefusalBanner';
import { Unavailable } from './parts/Unavailable';
import { usePagedList } from './parts/usePagedList';
import { useReveal } from './parts/useReveal';

const TITLE = 'Firearm';

export function FirearmDetailScreen({ navigation, route }: OwnerScreenProps<'FirearmDetail'>): ReactElement {
  const { firearmId } = route.params;
  const dispatch = useAppDispatch();
  const firearm = useFirearmQuery(firearmId);
  const stats = useStatsQuery(firearmId);
  const purchases = usePurchasesInfiniteQuery(firearmId);
  const list = usePagedList(purchases);
  const [isRevealed, setRevealed] = useReveal();
  const openPurchase = useCallback(
    (purchaseId?: string) => navigation.navigate('PurchaseForm', { firearmId, purchaseId }),
    [navigation, firearmId],
  );

  const reads = [firearm, stats, purchases];
  if (!firearm.data || !stats.data || !purchases.data || reads.some(({ isError }) => isError)) {
    return <Unavailable title={TITLE} reads={reads} />;
  }
  const { record, syncState, refusal } = firearm.data;
  const { purchaseCount } = stats.data;
  const edit = (): void => navigation.navigate('FirearmForm', { firearmId });

  const actions = (
    <>
      <IconButton label="Edit" icon="pencil-outline" onPress={edit} />
      <ConfirmedAction
        title="Delete this firearm?"
        text={`${firearmTitle(record)} will be deleted.${alsoRemoved(purchaseCount)}`}
        confirmLabel="Delete"
        perform={() => dispatch(deleteRecord('firearms', firearmId))}
      >
        {(ask) => <IconButton label="Delete" icon="trash-can-outline" onPress={ask} />}
      </ConfirmedAction>
    </>
  );
  const header = (
    <>
      <FirearmHeader firearm={record} syncState={syncState} isRevealed={isRevealed} onReveal={setRevealed} />
      <StatsRow {...stats.data} />
      <View style={styles.aboveList}>
        <RefusalBanner refusal={refusal} purchaseCount={purchaseCount} onCorrect={edit} />
        <Notices />
        <SectionTitle>Purchases</SectionTitle>
      </View>
    </>
  );

  return (
    <Screen
      title={TITLE}
      onBack={navigation.goBack}
      actions={actions}
      footer={<Button label="Add purchase" icon="plus" onPress={() => openPurchase()} />}
    >
      <FlatList
        {...list}
        testID="purchases"
        renderItem={({ item }) => <PurchaseRow {...item} onOpen={openPurchase} />}
        ListHeaderComponent={header}
        ListEmptyComponent={<Empty icon="receipt-text-outline" text="No ammunition logged for this firearm." />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  aboveList: { gap: space.l, padding: space.l, paddingBottom: space.s },
  list: { flexGrow: 1, paddingBottom: space.s },
});
