import { canOpenURL, openURL } from 'expo-linking';

import { expoUrlOpener } from '../linking';

jest.mock('expo-linking');

it('resolves to true when an app opens the URL', async () => {
  jest.mocked(openURL).mockResolvedValue(true);

  expect(await expoUrlOpener.openUrl('geo:41.88,-87.63')).toBe(true);
});

it('resolves to false when no app opens the URL', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No Activity found to handle Intent'));
  jest.mocked(canOpenURL).mockResolvedValue(false);

  expect(await expoUrlOpener.openUrl('geo:41.88,-87.63')).toBe(false);
});

it('resolves to true when the user cancels the call prompt', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('Unable to open URL: tel:911'));
  jest.mocked(canOpenURL).mockResolvedValue(true);

  expect(await expoUrlOpener.openUrl('tel:911')).toBe(true);
});
