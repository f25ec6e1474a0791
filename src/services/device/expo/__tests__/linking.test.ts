import { openURL } from 'expo-linking';

import { expoUrlOpener } from '../linking';

jest.mock('expo-linking');

it('resolves to true when an app opens the URL', async () => {
  jest.mocked(openURL).mockResolvedValue(true);

  expect(await expoUrlOpener.openUrl('geo:41.88,-87.63')).toBe(true);
});

it('resolves to false when no app opens the URL', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No Activity found to handle Intent'));

  expect(await expoUrlOpener.openUrl('geo:41.88,-87.63')).toBe(false);
});
