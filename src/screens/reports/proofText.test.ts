import {
  caveatsOf,
  describePosition,
  describeReceipt,
  describeSigning,
  describeVerdict,
} from './proofText';

const at = clock => `2027-01-07T${clock}Z`;

const aReport = given => ({
  tagReplaced: false,
  tagReadAt: at('09:12'),
  submittedAt: at('09:47'),
  signature: { signedAt: at('09:47') },
  receivedAt: at('09:47'),
  ...given,
});

const located = (verdict, distance, deviceAccuracy) =>
  aReport({ presence: { verdict, distance }, deviceAccuracy });

test.each([
  ['onSite', 14, 'On site'],
  ['away', 280, '0.3 km away'],
  ['away', 2430, '2.4 km away'],
  ['away', 128_600, '129 km away'],
  ['noPosition', 90, 'No position'],
])('the verdict %s at %d m reads "%s"', (verdict, distance, text) => {
  expect(describeVerdict({ verdict, distance })).toBe(text);
});

describe('the position', () => {
  test('gives distance and accuracy in whole metres', () => {
    expect(describePosition(located('onSite', 14, 11.62))).toEqual({
      title: '14 m from the facility',
      detail: 'Accurate to 12 m',
    });
  });

  test('explains why a rough fix has no verdict', () => {
    expect(describePosition(located('noPosition', 90, 1400)).detail).toBe(
      'Accurate only to 1.4 km, too rough to judge',
    );
  });

  test('says when there was none', () => {
    expect(describePosition(located('noPosition', null, null)).title).toBe(
      'The phone gave no position',
    );
  });
});

test.each([
  ['09:12', '35 min after the tag read'],
  ['09:50', 'Right after the tag read'],
])('signing at 09:47 after a read at %s is "%s"', (readAt, text) => {
  expect(describeSigning(aReport({ tagReadAt: at(readAt) }))).toBe(text);
});

test.each([
  ['09:47:20', 'At once'],
  ['09:45', 'At once'],
  ['11:52', '2 h 5 min later'],
  ['09:00', 'By the server’s clock'],
])('a report of 09:47 received at %s came "%s"', (receivedAt, text) => {
  expect(describeReceipt(aReport({ receivedAt: at(receivedAt) }))).toBe(text);
});

describe('a phone’s clock', () => {
  test('that is exactly 5 min ahead passes without remark', () => {
    expect(caveatsOf(aReport({ receivedAt: at('09:42') }))).toEqual([]);
  });

  test('that is further ahead is pointed out, with its lead', () => {
    expect(caveatsOf(aReport({ receivedAt: at('09:41') }))).toEqual([
      expect.stringContaining('at least 6 min ahead'),
    ]);
  });
});
