import { daysOf, formatDays, withFirstDay, withLastDay } from './periods';

describe('a preset', () => {
  test.each([
    ['Today', '2027-01-07T00:00', '2027-01-07', '2027-01-07'],
    ['Today', '2027-01-07T23:59', '2027-01-07', '2027-01-07'],
    ['This week', '2027-01-04T00:00', '2027-01-04', '2027-01-10'],
    ['This week', '2027-01-03T23:59', '2026-12-28', '2027-01-03'],
    ['This month', '2028-02-01T00:30', '2028-02-01', '2028-02-29'],
    ['Last month', '2027-03-31T12:00', '2027-02-01', '2027-02-28'],
    ['Last month', '2027-01-01T00:30', '2026-12-01', '2026-12-31'],
  ])('"%s" at %s runs from %s to %s', (preset, localTime, from, to) => {
    expect(daysOf(preset, Date.parse(localTime))).toEqual({ from, to });
  });
});

describe('a custom range', () => {
  const range = { from: '2027-01-10', to: '2027-01-20' };

  test('keeps its last day when the first moves within it', () => {
    expect(withFirstDay(range, '2027-01-15').to).toBe('2027-01-20');
  });

  test('takes its last day along when the first passes it', () => {
    expect(withFirstDay(range, '2027-02-01').to).toBe('2027-02-01');
  });

  test('takes its first day along when the last goes before it', () => {
    expect(withLastDay(range, '2027-01-05').from).toBe('2027-01-05');
  });

  test.each([
    ['2027-01-07', '2027-01-07', '7 Jan 2027'],
    ['2027-01-04', '2027-01-10', '4–10 Jan 2027'],
    ['2027-01-04', '2027-02-10', '4 Jan – 10 Feb 2027'],
    ['2026-01-28', '2027-01-03', '28 Jan 2026 – 3 Jan 2027'],
  ])('from %s to %s reads "%s"', (from, to, text) => {
    expect(formatDays({ from, to })).toBe(text);
  });
});
