import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/services';
import { renderComponent } from '../../../test/render';
import { nativeDatePicker } from '../../services/device/expo/datePicker';
import { DatePickerDialog } from '../DatePickerDialog';

const selectedDate = new Date('2026-03-01T08:00:00Z');

async function selectDate() {
  const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  const services = Object.assign(createFakeServices(), { datePicker: nativeDatePicker });
  const dialog = <DatePickerDialog title="Day" mode="date" value={new Date()} {...handlers} />;
  await renderComponent(dialog, { services });
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, selectedDate);
  return handlers;
}

it('does not confirm while the user changes the value', async () => {
  const { onConfirm } = await selectDate();

  expect(onConfirm).not.toHaveBeenCalled();
});

it('confirms the selected value on Done', async () => {
  const { onConfirm } = await selectDate();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(selectedDate);
});
