import { act, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../../../test/appState';
import { advanceTime } from '../../../../test/clock';
import { buildUser } from '../../../../test/factories/users';
import { createFakeServices } from '../../../../test/fakes/services';
import { pressButton } from '../../../../test/interactions';
import { renderComponent } from '../../../../test/render';
import { mockRoute } from '../../../../test/server';
import { i18n } from '../../../i18n';
import type { PermissionState } from '../../../services/device/permission';
import { NotificationListener } from '../NotificationListener';

const DEVICE_TOKEN = { platform: 'android', token: 'fcm-token' } as const;
const EXPLANATION_TITLE = 'Know the moment it happens';

async function renderListener(permission: PermissionState, user = buildUser()) {
  const saveRequests = mockRoute('put', '/me/push-token');
  const deleteRequests = mockRoute('delete', '/me/push-token');
  const services = createFakeServices();
  const { pushGateway } = services;
  pushGateway.permission = permission;
  pushGateway.deviceToken = DEVICE_TOKEN;
  await renderComponent(<NotificationListener />, { services, user });
  return { pushGateway, saveRequests, deleteRequests };
}

describe('device token', () => {
  it('is saved when the permission is granted', async () => {
    const { saveRequests } = await renderListener('granted');

    await waitFor(() => expect(saveRequests).toMatchObject([{ body: DEVICE_TOKEN }]));
  });

  it('is saved after the user accepts the prompt', async () => {
    const { saveRequests } = await renderListener('undetermined');

    await pressButton('Turn on notifications');

    await waitFor(() => expect(saveRequests).toMatchObject([{ body: DEVICE_TOKEN }]));
  });

  it('is deleted after the permission is revoked in the system settings', async () => {
    const { pushGateway, saveRequests, deleteRequests } = await renderListener('granted');
    await waitFor(() => expect(saveRequests).toHaveLength(1));

    await setAppState('background');
    pushGateway.permission = 'blocked';
    await setAppState('active');

    await waitFor(() => expect(deleteRequests).toHaveLength(1));
  });
});

describe('explanation', () => {
  it('appears before the system prompt', async () => {
    const { pushGateway } = await renderListener('undetermined');

    await screen.findByText(EXPLANATION_TITLE);

    expect(pushGateway.permission).toBe('undetermined');
  });

  it('does not reappear after "Not now" and a restart', async () => {
    await renderListener('undetermined');
    await pressButton('Not now');
    screen.unmount();

    await renderListener('undetermined');
    await advanceTime(1_000);

    expect(screen.queryByText(EXPLANATION_TITLE)).toBeNull();
  });

  it('does not appear for a family member without a vehicle', async () => {
    await renderListener('undetermined', buildUser({ role: 'family' }));

    await advanceTime(1_000);

    expect(screen.queryByText(EXPLANATION_TITLE)).toBeNull();
  });
});

it('renames the Android channels when the language changes', async () => {
  const { pushGateway } = await renderListener('granted');

  await act(() => i18n.changeLanguage('zh'));

  expect(pushGateway.channelNames).toMatchObject({ alarms: '车辆报警' });
});
