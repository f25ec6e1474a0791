import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { nativeDatePicker } from '../datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const date = new Date('2026-03-01T08:00:00Z');

function openDialog() {
  if (nativeDatePicker.presentation !== 'dialog') throw new Error('Expected presentation=dialog');
  const result = nativeDatePicker.openDialog({ mode: 'date', value: new Date() });
  return { result, dialog: jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0] };
}

it('resolves to the selected date', async () => {
  const { result, dialog } = openDialog();

  dialog.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);

  expect(await result).toBe(date);
});

it('resolves to null when the dialog is dismissed', async () => {
  const { result, dialog } = openDialog();

  dialog.onDismiss?.();

  expect(await result).toBeNull();
});

it('resolves to null when the dialog cannot open', async () => {
  const { result, dialog } = openDialog();

  dialog.onError?.(new Error('Not attached to an Activity'));

  expect(await result).toBeNull();
});
