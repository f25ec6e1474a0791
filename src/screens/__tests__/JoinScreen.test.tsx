import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeQrScanner } from '../../../dev/fakes/FakeQrScanner';
import { setAppState } from '../../../test/appState';
import { advanceTime } from '../../../test/clock';
import { buildUser } from '../../../test/factories/users';
import { createFakeServices } from '../../../test/fakes/services';
import { renderScreen } from '../../../test/render';
import { mockRoute, mockRouteError } from '../../../test/server';
import type { CodeKind } from '../../lib/routes';
import { JoinScreen } from '../JoinScreen';

const SHARE_LINK = 'sweepline://join/K7QM4XPD';
const DRIVER_LINK = 'sweepline://drive/W3TN8HZC';

function mockRedemption(wasAlreadyMember = false) {
  const result = { vehicleId: 'vehicle-1', plate: 'SW-4821', wasAlreadyMember };
  return mockRoute('post', '/share-codes/redeem', result);
}

async function renderJoin(scannerState: Partial<FakeQrScanner> = {}, kind: CodeKind = 'share') {
  const services = createFakeServices();
  Object.assign(services.qrScanner, scannerState);
  const user = buildUser({ role: 'family' });
  const result = await renderScreen('Join', JoinScreen, { params: { kind }, services, user });
  await screen.findByRole('button', { name: /^(Join|Enter code instead)$/ });
  return { ...result, scanText: (text: string) => act(() => services.qrScanner.scanText(text)) };
}

function submitTypedCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('Share code'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Join' }));
}

describe('camera', () => {
  it('starts after an explanation and the permission prompt', async () => {
    await renderJoin({ permission: 'undetermined' });

    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

    expect(await screen.findByLabelText(/Camera preview/)).toBeOnTheScreen();
  });

  it('offers Settings when the permission is blocked', async () => {
    const { services } = await renderJoin({ permission: 'blocked' });

    fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

    expect(services.urlOpener.hasOpenedSettings).toBe(true);
  });

  it('starts on return from Settings with the permission', async () => {
    const { services } = await renderJoin({ permission: 'blocked' });
    await setAppState('background');
    services.qrScanner.permission = 'granted';

    await setAppState('active');

    expect(await screen.findByLabelText(/Camera preview/)).toBeOnTheScreen();
  });

  it('falls back to manual entry when it cannot start', async () => {
    await renderJoin({ hasCamera: false });

    expect(await screen.findByLabelText('Share code')).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    await renderJoin();

    fireEvent.press(screen.getByRole('button', { name: 'Turn on torch' }));

    expect(screen.getByLabelText('Camera preview, torch on')).toBeOnTheScreen();
  });
});

describe('scanned code', () => {
  it('opens the shared vehicle', async () => {
    mockRedemption();
    const { navigation, scanText } = await renderJoin();

    scanText(SHARE_LINK);

    await waitFor(() =>
      expect(navigation.getCurrentRoute()).toMatchObject({
        name: 'VehicleFile',
        params: { vehicleId: 'vehicle-1' },
      }),
    );
  });

  it('sends one request for many frames of one code', async () => {
    const requests = mockRouteError('post', '/share-codes/redeem', 404, 'code_invalid');
    const { scanText } = await renderJoin();

    for (let frame = 0; frame < 3; frame += 1) {
      scanText(SHARE_LINK);
      scanText(SHARE_LINK);
      await screen.findByText('Code invalid or expired');
    }

    expect(requests).toHaveLength(1);
  });

  it('sends the same code again after "Scan again"', async () => {
    mockRouteError('post', '/share-codes/redeem', 409, 'share_limit_reached');
    const { scanText } = await renderJoin();
    scanText(SHARE_LINK);
    await screen.findByText('This vehicle already has 5 members.');
    mockRedemption();

    fireEvent.press(screen.getByRole('button', { name: 'Scan again' }));
    scanText(SHARE_LINK);

    expect(await screen.findByText('You now follow SW-4821')).toBeOnTheScreen();
  });

  it('says that the user is already a member', async () => {
    mockRedemption(true);
    const { scanText } = await renderJoin();

    scanText(SHARE_LINK);

    expect(await screen.findByText('You already follow SW-4821')).toBeOnTheScreen();
  });

  it('rejects a QR code that is not a Sweepline link', async () => {
    const { scanText } = await renderJoin();

    scanText('https://example.com/join/K7QM4XPD');

    expect(screen.getByText('Not a Sweepline code')).toBeOnTheScreen();
  });

  it('joins a company with a driver invitation', async () => {
    mockRoute('post', '/driver-invitations/redeem', { id: 'company-1', name: 'Lakeshore' });
    const { scanText } = await renderJoin({}, 'driver');

    scanText(DRIVER_LINK);

    expect(await screen.findByText('You’re now a driver at Lakeshore')).toBeOnTheScreen();
  });

  it('asks before redeeming a driver invitation on the share scanner', async () => {
    const { scanText } = await renderJoin();

    scanText(DRIVER_LINK);

    expect(screen.getByText('Join as a driver?')).toBeOnTheScreen();
  });

  it('asks again when a declined code returns into view', async () => {
    const { scanText } = await renderJoin();
    scanText(DRIVER_LINK);
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await advanceTime(3_000);

    scanText(DRIVER_LINK);

    expect(screen.getByText('Join as a driver?')).toBeOnTheScreen();
  });
});

describe('typed code', () => {
  it.each(['k7qm 4xpd', ' K7QM-4XPD\n', 'Ｋ７ＱＭ４ＸＰＤ', `Follow my truck: ${SHARE_LINK}`])(
    'normalises %j',
    async (text) => {
      const requests = mockRedemption();
      await renderJoin({ permission: 'denied' });

      submitTypedCode(text);
      await screen.findByText('You now follow SW-4821');

      expect(requests).toMatchObject([{ body: { code: 'K7QM4XPD' } }]);
    },
  );

  it('rejects a code of the wrong length', async () => {
    await renderJoin({ permission: 'denied' });

    submitTypedCode('K7QM');

    expect(await screen.findByText('A code has 8 letters and digits')).toBeOnTheScreen();
  });

  it('does not carry its error over to the scanner', async () => {
    mockRouteError('post', '/share-codes/redeem', 404, 'code_invalid');
    await renderJoin();
    fireEvent.press(screen.getByRole('button', { name: 'Enter code instead' }));
    submitTypedCode('K7QM4XPD');
    await screen.findByText('Code invalid or expired');

    fireEvent.press(screen.getByRole('button', { name: 'Scan the QR code instead' }));

    await waitFor(() => expect(screen.queryByText('Code invalid or expired')).toBeNull());
  });

  it('keeps the text of an invalid code', async () => {
    mockRouteError('post', '/share-codes/redeem', 404, 'code_invalid');
    await renderJoin();
    fireEvent.press(screen.getByRole('button', { name: 'Enter code instead' }));

    submitTypedCode('K7QM4XPD');
    await screen.findByText('Code invalid or expired');

    expect(screen.getByLabelText('Share code')).toHaveDisplayValue('K7QM4XPD');
  });
});
