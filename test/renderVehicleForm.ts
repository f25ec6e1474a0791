import { act, fireEvent, screen } from '@testing-library/react-native';

import type { VehicleDetail } from '../src/features/vehicles/types';
import { VehicleFormScreen } from '../src/screens/VehicleFormScreen';
import { advanceTime } from './clock';
import { buildDriver, buildUnassignedDriver } from './factories/drivers';
import { buildGeofence } from './factories/geofences';
import { buildVehicleDetail } from './factories/vehicles';
import { pressButton } from './interactions';
import { renderScreen } from './render';
import { buildPage, mockRoute } from './server';

export const DEPOT = { lat: 41.8857, lng: -87.6522 };

export function mockAddressRoute() {
  mockRoute('get', '/address', {
    address: 'W Lake St, West Loop',
    road: 'W Lake St',
    district: 'West Loop',
  });
}

function mockFormRoutes(vehicle: VehicleDetail) {
  mockAddressRoute();
  mockRoute('get', '/drivers', buildPage([buildDriver(), buildUnassignedDriver()]));
  mockRoute('get', '/geofences', buildPage([buildGeofence()]));
  mockRoute('get', '/vehicles', buildPage([vehicle]));
  mockRoute('get', '/vehicles/:id', vehicle);
}

export async function renderCreateForm() {
  mockFormRoutes(buildVehicleDetail());
  const createRequests = mockRoute('post', '/vehicles', buildVehicleDetail());
  return { ...(await renderScreen('VehicleForm', VehicleFormScreen)), createRequests };
}

/** Renders the form for a new vehicle, with valid values in its required fields. */
export async function renderFilledCreateForm() {
  const context = await renderCreateForm();
  fireEvent.changeText(screen.getByLabelText('Plate'), 'SW-4821');
  fireEvent.changeText(screen.getByLabelText('Terminal ID'), '013800482100');
  await act(async () => context.navigation.setParams({ depot: DEPOT }));
  return context;
}

/** The mocked server applies each update, so that a refetch returns it. */
export async function renderEditForm(overrides: Partial<VehicleDetail> = {}) {
  const serverVehicle = buildVehicleDetail(overrides);
  mockFormRoutes(serverVehicle);
  const updateRequests = mockRoute('patch', '/vehicles/:id', ({ body }) => {
    Object.assign(serverVehicle, body);
    serverVehicle.hasTerminal = serverVehicle.terminalId !== null;
    return serverVehicle;
  });
  const params = { vehicleId: serverVehicle.id };
  const context = await renderScreen('VehicleForm', VehicleFormScreen, { params });
  await screen.findByDisplayValue(serverVehicle.plate);
  return { ...context, serverVehicle, updateRequests };
}

export async function selectOption(fieldName: RegExp, optionName: RegExp) {
  await pressButton(fieldName);
  fireEvent.press(await screen.findByRole('radio', { name: optionName }));
  // An option sheet reports its selection on the next frame.
  await advanceTime(20);
}

export async function saveVehicle() {
  await pressButton('Save vehicle');
  await screen.findByText(/ saved$/);
}
