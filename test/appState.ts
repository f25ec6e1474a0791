import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { Emitter } from '../dev/fakes/Emitter';

const stateChanges = new Emitter<AppStateStatus>();

export function resetAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => ({ remove: stateChanges.subscribe(listener) });
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => stateChanges.emit(state));
}
