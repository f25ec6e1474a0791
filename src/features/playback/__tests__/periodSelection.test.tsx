import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from 'react-native';

import { advanceTime } from '../../../../test/clock';
import { buildEmptyPlayback } from '../../../../test/factories/playback';
import { createFakeServices, type FakeServices } from '../../../../test/fakes/services';
import { PLAYBACK_PATH, renderPlayback } from '../../../../test/renderPlayback';
import { mockRoute, type RecordedRequest } from '../../../../test/server';
import type { DatePicker } from '../../../services/device/types';

let requests: RecordedRequest[];
let services: FakeServices;

beforeEach(() => {
  requests = mockRoute('get', PLAYBACK_PATH, buildEmptyPlayback());
  services = createFakeServices();
});

async function renderAndChoose(choice: string) {
  await renderPlayback({}, { services });
  fireEvent.press(await screen.findByRole('button', { name: 'Choose another period' }));
  fireEvent.press(screen.getByRole('radio', { name: choice }));
  await advanceTime(50);
}

async function pickInDialog(field: RegExp, selection: string) {
  services.datePicker.openDialog.mockResolvedValueOnce(new Date(selection));
  fireEvent.press(screen.getByRole('button', { name: field }));
  await advanceTime(50);
}

async function confirmRange() {
  fireEvent.press(screen.getByRole('button', { name: 'Show route' }));
  await advanceTime(50);
}

async function expectLastQuery(start: string, end: string) {
  const expected = { start: new Date(start).toISOString(), end: new Date(end).toISOString() };
  await waitFor(() => expect(requests.at(-1)?.query).toEqual(expected));
}

it('requests today by default', async () => {
  await renderPlayback();

  await expectLastQuery('2026-03-10', '2026-03-11');
});

it('requests the range in the route parameters', async () => {
  await renderPlayback({ start: '2026-03-04T06:45Z', end: '2026-03-04T07:15Z' });

  await expectLastQuery('2026-03-04T06:45Z', '2026-03-04T07:15Z');
});

it('requests yesterday', async () => {
  await renderAndChoose('Yesterday');

  await expectLastQuery('2026-03-09', '2026-03-10');
});

it('requests the whole day of a picked date', async () => {
  services.datePicker.openDialog.mockResolvedValueOnce(new Date('2026-02-14T15:30Z'));

  await renderAndChoose('Pick a date');

  await expectLastQuery('2026-02-14', '2026-02-15');
});

it('keeps the period when the date picker is dismissed', async () => {
  await renderAndChoose('Pick a date');

  expect(screen.getByRole('button', { name: 'Change period: Today' })).toBeOnTheScreen();
});

it('combines a date and a time from separate system dialogs', async () => {
  await renderAndChoose('Set a start and end');

  await pickInDialog(/^Start date/, '2026-03-08T23:59Z');
  await pickInDialog(/^Start time/, '2026-03-10T06:30:45Z');
  await confirmRange();

  await expectLastQuery('2026-03-08T06:30Z', '2026-03-10T09:42Z');
});

it('takes a date from the inline picker', async () => {
  const datePicker: DatePicker = {
    presentation: 'inline',
    InlinePicker: ({ onChange }) => (
      <Button title="8 March" onPress={() => onChange(new Date('2026-03-08'))} />
    ),
  };
  Object.assign(services, { datePicker });
  await renderAndChoose('Set a start and end');

  fireEvent.press(screen.getByRole('button', { name: /^Start date/ }));
  fireEvent.press(screen.getByRole('button', { name: /8 March/i }));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  await confirmRange();

  await expectLastQuery('2026-03-08', '2026-03-10T09:42Z');
});

it.each([
  ['of 8 days', /^Start date/, 'Choose a period of 7 days or less.'],
  ['that is reversed', /^End date/, 'The end must be after the start.'],
])('shows an error and sends no query for a range %s', async (_name, field, expectedError) => {
  await renderAndChoose('Set a start and end');

  await pickInDialog(field, '2026-03-02');
  await confirmRange();

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});
