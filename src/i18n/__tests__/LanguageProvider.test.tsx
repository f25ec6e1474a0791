import { act, renderHook } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { i18n, LanguageProvider, useLanguage } from '..';

async function renderLanguage(systemLanguageCodes: string[]) {
  const locales = systemLanguageCodes.map((languageCode) => ({ languageCode }));
  jest.mocked(useLocales).mockReturnValue(locales as ReturnType<typeof useLocales>);
  const view = renderHook(useLanguage, { wrapper: LanguageProvider });
  await act(() => jest.runOnlyPendingTimersAsync());
  return view;
}

it('follows the first supported system language', async () => {
  await renderLanguage(['es', 'zh', 'en']);

  expect(i18n.language).toBe('zh');
});

it('uses English if no system language is supported', async () => {
  const { result } = await renderLanguage(['es']);

  expect(result.current.language).toBe('en');
});

it('restores a saved preference after a restart', async () => {
  const firstRun = await renderLanguage(['zh']);
  await act(() => firstRun.result.current.savePreference('en'));
  firstRun.unmount();

  const { result } = await renderLanguage(['zh']);

  expect(result.current).toMatchObject({ preference: 'en', language: 'en' });
});
