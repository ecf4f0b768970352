// The native side of the date picker: a dialog on Android, a view in the form on iOS.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

const isIos = Platform.OS === 'ios';

let dialog: { value: number; maximumDate: number; close(result: object): void } | null = null;

const RNCDatePicker = {
  open: (options) =>
    new Promise((resolve) => {
      const close = (result) => {
        dialog = null;
        resolve(result);
      };
      dialog = { ...options, close };
    }),
  dismiss: async () => dialog?.close({ action: 'dismissedAction' }),
};
Object.assign(NativeModules, {
  RNCDatePicker,
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

const view = () => screen.queryByTestId('date-picker', { includeHiddenElements: true });

export const isPickerOpen = () => (isIos ? view() : dialog) !== null;

export const dismissAndroidPicker = () => act(RNCDatePicker.dismiss);

/** Both platforms keep the time of day that they were given, and stop at the latest date that they were given. */
export async function pickDay(year: number, month: number, day: number) {
  const { value, date = value, maximumDate } = isIos ? view().props : dialog;
  const timestamp = Math.min(new Date(date).setFullYear(year, month - 1, day), maximumDate);
  if (isIos) fireEvent(view(), 'change', { nativeEvent: { timestamp } });
  else await act(async () => dialog.close({ action: 'dateSetAction', timestamp }));
}
