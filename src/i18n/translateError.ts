import { errors } from './en/errors';
import { i18n } from './instance';

function isTranslatedCode(code: unknown): code is keyof typeof errors {
  return typeof code === 'string' && Object.hasOwn(errors, code);
}

/** Returns the user-facing message for `error.code`, or a generic message for any other error. */
export function translateError(error: unknown): string {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return i18n.t(isTranslatedCode(code) ? code : 'unknown', { ns: 'errors' });
}
