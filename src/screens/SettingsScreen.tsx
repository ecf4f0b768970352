import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FixedField } from '../component/FieldFrame';
import { FormScroll } from '../component/FormScroll';
import { Screen } from '../component/Screen';
import { Section } from '../component/Section';
import { SyncBadge } from '../component/SyncBadge';
import type { OwnerScreenProps } from '../navigation/routes';
import { useAppSelector } from '../redux/hooks';
import { useOverviewQuery } from '../redux/ledgerQueries';
import { selectEmail } from '../redux/sessionSlice';
import { LeaveGuard } from './parts/LeaveGuard';
import { RefusalBanner } from './parts/RefusalBanner';
import { AddPasskeyButton } from './settings/AddPasskeyButton';
import { AppLockSwitch } from './settings/AppLockSwitch';
import { DeleteAccountButton } from './settings/DeleteAccountButton';
import { DisplayNameForm } from './settings/DisplayNameForm';
import { ExportButton } from './settings/ExportButton';
import { SignOutButton } from './parts/SignOutButton';

export function SettingsScreen({ navigation }: OwnerScreenProps<'Settings'>): ReactElement {
  const email = useAppSelector(selectEmail);
  const { data: overview } = useOverviewQuery();
  const { bottom } = useSafeAreaInsets();
  const profile = overview?.profile;
  return (
    <Screen title="Settings" onBack={navigation.goBack} status={<SyncBadge state={profile?.syncState ?? 'synced'} />}>
      <FormScroll>
        <RefusalBanner refusal={profile?.refusal} />
        <Section title="Profile">
          <FixedField label="E-mail" value={email} />
          {profile && <DisplayNameForm key={profile.record.displayName} displayName={profile.record.displayName} />}
        </Section>
        <Section title="Privacy">
          <AppLockSwitch isOn={overview?.isLockOn ?? false} />
          <AddPasskeyButton />
        </Section>
        <Section title="Account">
          <ExportButton />
          <SignOutButton tone="outlined" />
          <DeleteAccountButton />
        </Section>
        <View style={{ height: bottom }} />
      </FormScroll>
      <LeaveGuard />
    </Screen>
  );
}
