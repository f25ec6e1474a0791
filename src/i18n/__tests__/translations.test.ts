import { i18n, translateError } from '..';
import openApi from '../../../server/openapi.json';
import { ApiError } from '../../services/api/errors';
import { en } from '../en';
import { zh } from '../zh';

function collectPlaceholders(node: object | string, path = ''): string[] {
  if (typeof node === 'string')
    return (node.match(/{{\w+/g) ?? []).map((name) => `${path} ${name}`);
  return Object.entries(node)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, child]) => collectPlaceholders(child, `${path}.${key}`));
}

it('uses the same placeholders in Chinese as in English', () => {
  expect(new Set(collectPlaceholders(zh))).toEqual(new Set(collectPlaceholders(en)));
});

it('has a message for every error code of the API', () => {
  const untranslatedCodes = openApi.components.schemas.ErrorCode.enum.filter(
    (code) => !(code in en.errors),
  );

  expect(untranslatedCodes).toEqual([]);
});

it('inserts user text without interpreting it', () => {
  const title = '<b>R&D</b> $t(common:cancel) $&';

  const message = i18n.t('compose.confirmMessage', { ns: 'notices', title, audience: 'Lakeshore' });

  expect(message).toContain(`“${title}” goes to Lakeshore.`);
});

describe('translateError', () => {
  it('translates the code of an ApiError', () => {
    const error = new ApiError(404, { code: 'code_invalid', message: 'code is unknown' });

    expect(translateError(error)).toBe('Code invalid or expired');
  });

  it('hides the technical message of any other error', () => {
    expect(translateError(new TypeError('x is undefined'))).toBe(
      'Something went wrong. Try again.',
    );
  });
});
