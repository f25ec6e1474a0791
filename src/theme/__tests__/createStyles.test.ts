import { renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { createStyles, ThemeProvider } from '..';
import { darkColors } from '../colors';

it('switches the styles when the system colour scheme changes', () => {
  const useStyles = createStyles(({ colors }) => ({ label: { color: colors.text } }));
  const { result, rerender } = renderHook(useStyles, { wrapper: ThemeProvider });

  jest.mocked(useColorScheme).mockReturnValue('dark');
  rerender({});

  expect(result.current.label.color).toBe(darkColors.text);
});
