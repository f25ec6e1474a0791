import { render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { buildUser } from './factories/users';
import { createFakeServices } from './fakes/services';
import type { RenderOptions } from './render';
import { storeSession } from './session';

/** Renders the whole app, for behaviour that spans screens. */
export async function renderApp(options: RenderOptions = {}) {
  const { user = buildUser(), services = createFakeServices() } = options;
  if (user) await storeSession(services, user);
  render(<App services={services} />);
  await screen.findAllByRole('button');
  return { services };
}
