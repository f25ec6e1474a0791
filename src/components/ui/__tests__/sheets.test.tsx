import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState, type ComponentProps, type PropsWithChildren } from 'react';

import { ConfirmationSheet, OptionSheet, Sheet } from '..';
import { advanceTime } from '../../../../test/clock';
import { renderComponent } from '../../../../test/render';

const ANIMATION_DURATION_MS = 500;

describe('Sheet', () => {
  function OpenSheet({ title, children }: PropsWithChildren<{ title: string }>) {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <Sheet isVisible={isVisible} title={title} onClose={() => setIsVisible(false)}>
        {children}
      </Sheet>
    );
  }

  const siblingSheets = (
    <>
      <OpenSheet title="First" />
      <OpenSheet title="Second" />
    </>
  );

  it('shows only the first of two sibling sheets', async () => {
    await renderComponent(siblingSheets);

    expect(screen.getByRole('heading')).toHaveTextContent('First');
  });

  it('shows a queued sheet after the first one closes', async () => {
    await renderComponent(siblingSheets);

    await userEvent.press(screen.getByRole('button', { name: 'Close' }));
    await advanceTime(ANIMATION_DURATION_MS);

    expect(screen.getByRole('heading')).toHaveTextContent('Second');
  });

  it('unmounts its modal while another screen is focused', async () => {
    const { navigation } = await renderComponent(<OpenSheet title="First" />);

    act(() => navigation.navigate('Alarms'));

    expect(screen.queryByText('First', { includeHiddenElements: true })).toBeNull();
  });

  it('reappears when its screen is focused again', async () => {
    const { navigation } = await renderComponent(<OpenSheet title="First" />);
    act(() => navigation.navigate('Alarms'));

    act(() => navigation.goBack());

    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  it('shows a nested sheet at once', async () => {
    await renderComponent(
      <OpenSheet title="Outer">
        <OpenSheet title="Inner" />
      </OpenSheet>,
    );

    expect(screen.getByText('Inner')).toBeOnTheScreen();
  });
});

describe('ConfirmationSheet', () => {
  async function renderSheet(props: Partial<ComponentProps<typeof ConfirmationSheet>> = {}) {
    const onClose = jest.fn();
    await renderComponent(
      <ConfirmationSheet
        isVisible
        title="Remove Ana?"
        message="She loses access."
        confirmLabel="Remove"
        onConfirm={jest.fn()}
        onClose={onClose}
        {...props}
      />,
    );
    return { onClose };
  }

  async function pressAndroidBackButton() {
    fireEvent(screen.getByText('Remove Ana?'), 'requestClose');
    await advanceTime(ANIMATION_DURATION_MS);
  }

  it('closes on the Android back button', async () => {
    const { onClose } = await renderSheet();

    await pressAndroidBackButton();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes on a backdrop tap', async () => {
    const { onClose } = await renderSheet();

    await userEvent.press(screen.getByRole('button', { name: 'Close' }));
    await advanceTime(ANIMATION_DURATION_MS);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('slides back in if the caller keeps it visible after onClose', async () => {
    await renderSheet();

    await pressAndroidBackButton();
    await advanceTime(ANIMATION_DURATION_MS);

    expect(screen.getByTestId('sheet')).toHaveAnimatedStyle({ transform: [{ translateY: 0 }] });
  });

  it('stays open while its request is pending', async () => {
    const { onClose } = await renderSheet({ isPending: true });

    await pressAndroidBackButton();

    expect(onClose).not.toHaveBeenCalled();
  });

  it('ignores another confirmation while its request is pending', async () => {
    const onConfirm = jest.fn();
    await renderSheet({ isPending: true, onConfirm });

    await userEvent.press(screen.getByRole('button', { name: 'Remove' }));

    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe('OptionSheet', () => {
  const options = [
    { value: null, title: 'No driver' },
    { value: 'driver-1', title: 'Luis Ortega' },
  ];

  it('checks the option whose value is null', async () => {
    await renderComponent(
      <OptionSheet
        isVisible
        options={options}
        selectedValue={null}
        onSelect={jest.fn()}
        onClose={jest.fn()}
      />,
    );

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/No driver/);
  });

  it('closes before it reports the selection', async () => {
    const events: (string | null)[] = [];
    await renderComponent(
      <OptionSheet
        isVisible
        options={options}
        onSelect={(value) => events.push(value)}
        onClose={() => events.push('closed')}
      />,
    );

    await userEvent.press(screen.getByRole('button', { name: 'Luis Ortega' }));
    await advanceTime(ANIMATION_DURATION_MS);

    expect(events).toEqual(['closed', 'driver-1']);
  });
});
