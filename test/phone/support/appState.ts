// React Native's own AppState over a fake of its native module. The preset's mock never reports a change.
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { passTime } from './clock';

jest.unmock('react-native/Libraries/AppState/AppState');

NativeModules.AppState = {
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState() {},
  addListener() {},
  removeListeners() {},
};

type State = 'active' | 'inactive' | 'background';

export const reportAppState = (state: State) => DeviceEventEmitter.emit('appStateDidChange', { app_state: state });

export const setAppState = (state: State) => act(async () => reportAppState(state));

/** iOS passes through `inactive` in both directions. Android has no such state. */
async function moveTo(state: State) {
  if (Platform.OS === 'ios') await setAppState('inactive');
  await setAppState(state);
}

export const leaveApp = () => moveTo('background');
export const returnToApp = () => moveTo('active');

export async function stayAway(milliseconds: number) {
  await leaveApp();
  passTime(milliseconds);
  await returnToApp();
}

export const pressAndroidBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
