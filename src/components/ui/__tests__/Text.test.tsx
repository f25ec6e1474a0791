import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Text } from '../Text';

it('omits lineHeight from text that shrinks to fit', () => {
  render(<Text adjustsFontSizeToFit>24 km/h</Text>);

  const style = StyleSheet.flatten(screen.getByText('24 km/h').props.style);

  expect(style.lineHeight).toBeUndefined();
});
