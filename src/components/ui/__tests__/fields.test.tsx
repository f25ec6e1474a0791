import { render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { SearchField, TextField } from '..';

describe('TextField', () => {
  it('hides a password by default', () => {
    render(<TextField isPassword label="Password" />);

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  });

  it('reveals a password on request', async () => {
    render(<TextField isPassword label="Password" />);

    await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('counts characters beyond the limit', () => {
    render(<TextField label="Title" value="Snow day" characterLimit={5} />);

    expect(screen.getByText('8/5')).toBeOnTheScreen();
  });

  it('announces an error to screen readers', () => {
    render(<TextField label="Title" error="Enter a title" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a title');
  });
});

describe('SearchField', () => {
  it('clears its text', async () => {
    const onChangeText = jest.fn();
    render(<SearchField placeholder="Search by plate" value="482" onChangeText={onChangeText} />);

    await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));

    expect(onChangeText).toHaveBeenCalledWith('');
  });
});
