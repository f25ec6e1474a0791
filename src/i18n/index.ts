export { i18n, type Language } from './instance';
export { LanguageProvider, useLanguage, type LanguagePreference } from './LanguageProvider';
export { translateError } from './translateError';
