import { expect, test } from 'vitest';
import { isOlderVersion } from '.';

test.each([
  ['1.0.0', '1.0.1', true],
  ['1.9.0', '1.10.0', true],
  ['1.9.9', '2.0.0', true],
  ['1.2.3', '1.2.3', false],
  ['1.10.0', '1.9.0', false],
  ['2.0.0', '1.9.9', false],
  ['1.2.3-beta.1', '1.2.3', false],
])('isOlderVersion(%s, %s) is %s', (version, minVersion, expected) => {
  expect(isOlderVersion(version, minVersion)).toBe(expected);
});
