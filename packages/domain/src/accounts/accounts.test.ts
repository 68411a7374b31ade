import { expect, test } from 'vitest';
import { completeProfile, initialsOf, typedEmail } from '.';

test.each([
  ['test driver', 'TD'],
  ['A. B. Driver', 'AD'],
  ['Driver', 'D'],
  ['परीक्षण चालक', 'पचा'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

test('a profile that only the server has written needs setting up, and takes no offers', () => {
  expect(completeProfile('a', { id: 'a', rewardPoints: 11 })).toMatchObject({
    name: '',
    rewardPoints: 11,
    notifications: { booking: true, promo: false },
  });
});

test('an e-mail address survives a keyboard’s capital and trailing space', () => {
  expect(typedEmail.parse('Driver@Example.com ')).toBe('driver@example.com');
  expect(typedEmail.safeParse('driver@').success).toBe(false);
});
