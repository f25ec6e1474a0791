import { render, screen } from '@testing-library/react-native';

import { ApiError } from '../../../services/api/errors';
import { ErrorBanner } from '../ErrorBanner';

it.each([
  [0, 'network', 1],
  [500, 'internal_error', 1],
  [409, 'plate_taken', 0],
] as const)('for status=%d, code=%s shows %d retry buttons', (status, code, expectedCount) => {
  const error = new ApiError(status, { code, message: 'Mock error' });

  render(<ErrorBanner error={error} onRetry={jest.fn()} />);

  expect(screen.queryAllByRole('button')).toHaveLength(expectedCount);
});
