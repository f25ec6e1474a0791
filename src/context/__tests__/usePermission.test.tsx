import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/services';
import { renderComponent } from '../../../test/render';
import { Button } from '../../components/ui';
import { useServices } from '../services';
import { usePermission } from '../usePermission';

function PermissionButton({ name }: { name: string }) {
  const { permission, requestPermission } = usePermission(useServices().location);
  return <Button label={`${name}: ${permission}`} onPress={requestPermission} />;
}

it('updates every component when one of them obtains the permission', async () => {
  const services = createFakeServices();
  services.location.permission = 'undetermined';
  const buttons = (
    <>
      <PermissionButton name="first" />
      <PermissionButton name="second" />
    </>
  );
  await renderComponent(buttons, { services });

  fireEvent.press(await screen.findByText('first: undetermined'));

  expect(await screen.findByText('second: granted')).toBeOnTheScreen();
});
