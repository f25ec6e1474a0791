import { StackActions } from '@react-navigation/native';
import { act } from '@testing-library/react-native';

import { Screen, useDiscardPrompt } from '..';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';

function renderForm(hasChanges: boolean) {
  return renderScreen('Profile', function FormScreen() {
    return <Screen title="Profile">{useDiscardPrompt(hasChanges).discardPrompt}</Screen>;
  });
}

it('leaves an unchanged form without a prompt', async () => {
  const { navigation } = await renderForm(false);

  await pressButton('Back');

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});

it('stays on a changed form if the user keeps editing', async () => {
  const { navigation } = await renderForm(true);

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(navigation.getCurrentRoute()?.name).toBe('Profile');
});

it('leaves a changed form if the user discards the changes', async () => {
  const { navigation } = await renderForm(true);

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});

describe('under another screen', () => {
  async function popCoveredForm() {
    const { navigation } = await renderForm(true);
    act(() => navigation.navigate('Alarms'));
    act(() => navigation.dispatch(StackActions.popTo('Tabs')));
    return navigation;
  }

  it('returns to the changed form if the user keeps editing', async () => {
    const navigation = await popCoveredForm();

    await pressButton('Keep editing');

    expect(navigation.getCurrentRoute()?.name).toBe('Profile');
  });

  it('completes the navigation if the user discards the changes', async () => {
    const navigation = await popCoveredForm();

    await pressButton('Discard changes');

    expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
  });
});
