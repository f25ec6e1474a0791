import { parseIdentifier } from '../identifiers';

it.each([
  ['(312) 555-0142', '+13125550142'],
  ['1.312.555.0142', '+13125550142'],
  ['+86 138 0013 8000', '+8613800138000'],
  ['３１２５５５０１４２', '+13125550142'],
  ['\u202d+1\u00a0312\u2011555\u20110142\u202c', '+13125550142'],
  [' Dana.Reyes+depot@Example.COM ', 'dana.reyes+depot@example.com'],
  ['13800138000＠qq。com', '13800138000@qq.com'],
])('normalises %j to %s', (text, expected) => {
  expect(parseIdentifier(text, 'US')).toBe(expected);
});

it('applies the default country to a national number', () => {
  expect(parseIdentifier('138 0013 8000', 'CN')).toBe('+8613800138000');
});

it.each([
  '',
  '555-0142',
  'dana',
  'dana@example',
  'dana@example..com',
  'dana reyes@example.com',
  'call 3125550142',
])('rejects %j', (text) => {
  expect(parseIdentifier(text, 'US')).toBeUndefined();
});
