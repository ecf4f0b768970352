/** @jest-environment ./test/phone/support/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { clock } from './support/clock';
import { see, tap, type } from './support/controls';
import { dismissAndroidPicker, isPickerOpen, pickDay } from './support/datePicker';
import { exportData, fillFirearmForm, firearmsOnServer, saveFirearm, startInSafe, waitForSync } from './support/owner';

const dateButton = () => screen.getByRole('button', { name: 'Acquisition date' });

/** iOS leaves its calendar open in the form, and Android closes its dialog. */
async function pickAcquisitionDay(year: number, month: number, day: number) {
  if (!isPickerOpen()) await tap('Acquisition date');
  await pickDay(year, month, day);
  expect(isPickerOpen()).toBe(Platform.OS === 'ios');
}

describe.each([
  ['Pacific/Honolulu', '-10:00'],
  ['Australia/Sydney', '+11:00'],
])('in %s', (zone, offset) => {
  beforeEach(() => globalThis.setTimeZone(zone));

  test('a day saved three times is the same on screen, on the server and in the export', async () => {
    expect(new Date(2024, 2, 23)).toEqual(new Date(`2024-03-23T00:00${offset}`));
    const owner = await startInSafe();
    await fillFirearmForm('P-10 C', 'CD456');

    for (const notes of ['First', 'Second', 'Third']) {
      if (notes !== 'First') await tap('Edit');
      await type('Notes', notes);
      await pickAcquisitionDay(2024, 3, 23);
      await saveFirearm();
      await see(notes);
      await see('23 Mar 2024');
      await waitForSync();
      expect((await firearmsOnServer(owner)).at(-1)).toMatchObject({ notes, acquiredOn: '2024-03-23' });
    }

    await tap('Back');
    await tap('Settings');
    const { firearms } = await exportData();
    expect(firearms).toContainEqual(expect.objectContaining({ notes: 'Third', acquiredOn: '2024-03-23' }));
  });

  test.each(['00:00', '23:59'])('at %s today is the default and can be picked, and tomorrow cannot', async (time) => {
    clock.wall = Date.parse(`2024-03-25T${time}${offset}`);
    await startInSafe();
    await fillFirearmForm('P-10 C', 'CD456');
    expect(dateButton()).toHaveAccessibilityValue({ text: '25 Mar 2024' });

    for (const [picked, shown] of [
      [24, 24],
      [25, 25],
      [26, 25],
    ]) {
      await pickAcquisitionDay(2024, 3, picked);
      expect(dateButton()).toHaveAccessibilityValue({ text: `${shown} Mar 2024` });
    }
    await saveFirearm();
    await see('25 Mar 2024');
  });
});

test('closing the picker changes nothing, and it opens again', async () => {
  await startInSafe();
  await tap('Add firearm');
  await pickAcquisitionDay(2024, 3, 23);
  if (Platform.OS === 'android') await tap('Acquisition date');
  await (Platform.OS === 'android' ? dismissAndroidPicker() : tap('Acquisition date'));

  expect(dateButton()).toBeCollapsed();
  expect(dateButton()).toHaveAccessibilityValue({ text: '23 Mar 2024' });
  await tap('Acquisition date');
  expect(isPickerOpen()).toBe(true);
});
