import { screen } from '@testing-library/react-native';

import { advanceTime, buildPastTimestamp } from '../../../../test/clock';
import { buildQueuedCall } from '../../../../test/factories/sosCalls';
import { renderApp } from '../../../../test/renderApp';
import { DRIVER } from '../../../../test/renderSos';
import { mockRouteError } from '../../../../test/server';
import { storeCall } from '../callStorage';

const WARNING_TEXT = 'Your SOS hasn’t been sent';

it('warns on the sign-in screen when the token of a queued call is rejected', async () => {
  await storeCall(DRIVER.id, buildQueuedCall());
  mockRouteError('post', '/sos-calls', 401, 'unauthenticated');

  await renderApp({ user: DRIVER });

  expect(await screen.findByText(WARNING_TEXT)).toBeOnTheScreen();
});

it('does not warn about a call that is more than a day old', async () => {
  await storeCall(DRIVER.id, buildQueuedCall(buildPastTimestamp(25 * 3600)));

  await renderApp({ user: null });
  await advanceTime(1_000);

  expect(screen.queryByText(WARNING_TEXT)).toBeNull();
});
