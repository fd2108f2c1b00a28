import { expect, test } from 'vitest';
import { tagUidSchema } from './tagUid';

test.each([
  '04:a2:b3:c4:d5:e6:80',
  '04 A2 B3 C4 D5 E6 80',
  '04-a2-b3-c4-d5-e6-80',
])('%s becomes uppercase hex without separators', uid => {
  expect(tagUidSchema.parse(uid)).toBe('04A2B3C4D5E680');
});

test.each(['', '04A2B3', '04A2B3C4D', 'NOTATAG!'])(
  '"%s" is no tag UID',
  uid => {
    expect(() => tagUidSchema.parse(uid)).toThrow('no usable ID');
  },
);

test('a random UID is refused with the reason', () => {
  expect(() => tagUidSchema.parse('08A1B2C3')).toThrow(
    'different ID on every read',
  );
});

test('a longer UID may start with 08', () => {
  expect(tagUidSchema.parse('08A1B2C3D4E5F6')).toBe('08A1B2C3D4E5F6');
});
