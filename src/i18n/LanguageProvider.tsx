import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales, type Locale } from 'expo-localization';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { i18n, type Language } from './instance';

const STORAGE_KEY = 'languagePreference';

export type LanguagePreference = Language | 'system';

interface LanguageState {
  /** The language in use. */
  language: Language;
  preference: LanguagePreference;
  savePreference: (preference: LanguagePreference) => Promise<void>;
}

const LanguageContext = createContext<LanguageState | null>(null);

function isLanguage(code: string | null): code is Language {
  return code === 'en' || code === 'zh';
}

function selectSystemLanguage(locales: Locale[]): Language {
  return locales.map((locale) => locale.languageCode).find(isLanguage) ?? 'en';
}

/** Keeps i18next on the stored language preference, or on the system language without one. */
export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const locales = useLocales();
  const [preference, setPreference] = useState<LanguagePreference>('system');
  const language = preference === 'system' ? selectSystemLanguage(locales) : preference;

  useEffect(() => {
    void AsyncStorage.getItem(STORAGE_KEY).then((storedValue) => {
      if (isLanguage(storedValue)) setPreference(storedValue);
    });
  }, []);

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  const state = useMemo<LanguageState>(
    () => ({
      language,
      preference,
      savePreference: (nextPreference) => {
        setPreference(nextPreference);
        return AsyncStorage.setItem(STORAGE_KEY, nextPreference);
      },
    }),
    [language, preference],
  );

  return <LanguageContext value={state}>{children}</LanguageContext>;
}

export function useLanguage(): LanguageState {
  const state = useContext(LanguageContext);
  if (!state) throw new Error('useLanguage requires a LanguageProvider ancestor');
  return state;
}
