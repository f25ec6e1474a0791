import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildPosition, buildVehicle } from '../../../../test/factories/vehicles';
import { pressPin, renderHome } from '../../../../test/renderHome';

it('closes the vehicle card on the back button and stays on the screen', async () => {
  const otherVehicle = buildVehicle({ id: 'other', position: buildPosition({ lat: 0 }) });
  const { navigation } = await renderHome([buildVehicle({ id: 'sweeper' }), otherVehicle]);
  pressPin('sweeper');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.queryByRole('button', { name: 'Track' })).toBeNull();
  expect(navigation.getCurrentRoute()?.name).toBe('Home');
});
