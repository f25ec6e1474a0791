import { act, waitFor } from '@testing-library/react-native';

import { advanceTime } from '../../../../test/clock';
import { buildUser } from '../../../../test/factories/users';
import { renderComponent } from '../../../../test/render';
import { mockRoute } from '../../../../test/server';
import { queryKeys } from '../../../lib/queryKeys';
import { useLanguageSync } from '../useLanguageSync';

function LanguageSync() {
  useLanguageSync();
  return null;
}

it('sends the app language if the account has another one', async () => {
  const requests = mockRoute('patch', '/me', buildUser({ language: 'en' }));

  await renderComponent(<LanguageSync />, { user: buildUser({ language: 'zh' }) });

  await waitFor(() => expect(requests[0]?.body).toEqual({ language: 'en' }));
});

it('keeps a language that another device sets later', async () => {
  const requests = mockRoute('patch', '/me', buildUser());
  const { queryClient } = await renderComponent(<LanguageSync />);

  await act(async () => queryClient.setQueryData(queryKeys.me, buildUser({ language: 'zh' })));
  await advanceTime(1000);

  expect(requests).toHaveLength(0);
});
