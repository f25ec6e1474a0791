import { render, screen, userEvent } from '@testing-library/react-native';

import { ListSkeleton, QueryView, Text } from '..';
import { ApiError } from '../../../services/api/errors';

const timeoutError = new ApiError(0, { code: 'timeout', message: 'Request timed out' });

function renderQuery({ data, error = null }: { data?: string; error?: Error | null }) {
  const refetch = jest.fn();
  render(
    <QueryView query={{ data, error, refetch }} skeleton={<ListSkeleton />}>
      {(plate) => <Text>{plate}</Text>}
    </QueryView>,
  );
  return { refetch };
}

it('shows the skeleton until there is a result', () => {
  renderQuery({});

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('keeps cached data after a failed refetch', () => {
  renderQuery({ data: 'SW-4821', error: timeoutError });

  expect(screen.getByText('SW-4821')).toBeOnTheScreen();
});

it('reports a timeout as a connection failure', () => {
  renderQuery({ error: timeoutError });

  expect(screen.getByText("Can't connect")).toBeOnTheScreen();
});

it('refetches from the error state', async () => {
  const { refetch } = renderQuery({ error: new Error('Unexpected failure') });

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});
