import { useAppState } from '@react-native-community/hooks';
import { type ReactElement, useEffect } from 'react';
import { AppState, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { Cover } from '../component/Cover';
import { shared } from '../component/theme';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { appStateChanged, launch } from '../redux/launch';
import { selectSession } from '../redux/sessionSlice';
import { LaunchFailedScreen } from '../screens/LaunchFailedScreen';
import { LockGate } from './LockGate';
import { SignInNavigator } from './SignInNavigator';

function SessionSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectSession);
  switch (session.status) {
    case 'starting':
      return <Cover />;
    case 'failed':
      return <LaunchFailedScreen fault={session.fault} onRetry={() => dispatch(launch())} />;
    case 'signed-out':
      return <SignInNavigator />;
    case 'signed-in':
      return <LockGate key={session.uid} />;
  }
}

export function Root(): ReactElement {
  const dispatch = useAppDispatch();
  // A listener of its own, because a batched render can hide a change from `useAppState`. It is added first, so
  // the app has locked before the cover lifts.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => dispatch(appStateChanged(state)));
    void dispatch(launch());
    return () => subscription.remove();
  }, [dispatch]);
  const appState = useAppState();
  const isCovered = appState === 'inactive' || appState === 'background';

  return (
    <View style={shared.fill}>
      <View aria-hidden={isCovered} collapsable={false} style={shared.fill}>
        {/* Dialogs open in this host, which keeps them under the cover. */}
        <Portal.Host>
          <SessionSwitch />
        </Portal.Host>
      </View>
      {isCovered && <Cover />}
    </View>
  );
}
