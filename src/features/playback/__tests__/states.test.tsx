import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildEmptyPlayback,
  buildPlayback,
  buildTimestamp,
} from '../../../../test/factories/playback';
import { PLAYBACK_PATH, renderPlayback } from '../../../../test/renderPlayback';
import { mockRoute, mockRouteError, mockServerOutage } from '../../../../test/server';
import { i18n } from '../../../i18n';

it('shows a skeleton while the route loads', async () => {
  mockRoute('get', PLAYBACK_PATH, () => new Promise(() => undefined));

  await renderPlayback();

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

it('shows "No trips in this period" when there are no positions', async () => {
  mockRoute('get', PLAYBACK_PATH, buildEmptyPlayback());

  await renderPlayback();

  expect(await screen.findByText('No trips in this period')).toBeOnTheScreen();
});

it('tells a share member when their history starts', async () => {
  mockRoute('get', PLAYBACK_PATH, buildEmptyPlayback({ visibleSince: buildTimestamp('09:30') }));

  await renderPlayback();

  expect(await screen.findByText(/from when you joined: today, 9:30/)).toBeOnTheScreen();
});

it('shows the address and times of the stop on a day without movement', async () => {
  const { positions, stops } = buildPlayback();
  mockRoute('get', PLAYBACK_PATH, buildEmptyPlayback({ positions: positions.slice(1, 3), stops }));

  await renderPlayback();

  expect(await screen.findByText('Parked the whole time')).toBeOnTheScreen();
  expect(screen.getByText('W Oak St, Cabrini-Green Today, 7:10 – 7:40')).toBeOnTheScreen();
});

it('shows the day at the playhead when the route covers several days', async () => {
  const { positions } = buildPlayback();
  const previousDayPosition = { ...positions[0]!, ts: '2026-03-09T23:50:00Z' };
  mockRoute(
    'get',
    PLAYBACK_PATH,
    buildPlayback({ positions: [previousDayPosition, ...positions] }),
  );

  await renderPlayback({ start: '2026-03-09T12:00Z', end: '2026-03-10T09:00Z' });

  expect(await screen.findByText('Yesterday · N Canal St, West Loop')).toBeOnTheScreen();
});

it('loads the route on retry after a failed request', async () => {
  mockRouteError('get', PLAYBACK_PATH, 500, 'internal_error');
  await renderPlayback();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockRoute('get', PLAYBACK_PATH, buildPlayback());

  fireEvent.press(retryButton);

  expect(await screen.findByText('6.1 km')).toBeOnTheScreen();
});

it('keeps a loaded route under the offline banner', async () => {
  mockRoute('get', PLAYBACK_PATH, buildPlayback());
  const { services } = await renderPlayback();
  await screen.findByText('N Canal St, West Loop');

  mockServerOutage();
  act(() => services.network.setConnected(false));

  expect(await screen.findByText(/^Offline since/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled();
});

it('replaces the screen when access to the vehicle is lost', async () => {
  mockRouteError('get', PLAYBACK_PATH, 404, 'not_found');

  await renderPlayback();

  expect(await screen.findByText(i18n.t('vehicles:unavailable.title'))).toBeOnTheScreen();
});
