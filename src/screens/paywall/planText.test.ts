import { formatPeriod, renewalTerms } from './planText';

const plan = { price: '€29.99', period: { count: 1, unit: 'month' } };

test.each([
  [{ count: 1, unit: 'year' }, 'every year'],
  [{ count: 3, unit: 'month' }, 'every 3 months'],
])('the period %j reads “%s”', (period, text) => {
  expect(formatPeriod(period)).toBe(text);
});

test.each([
  ['ios', 'Your Apple Account is charged €29.99 every month.'],
  ['android', 'Your Google Play account is charged €29.99 every month.'],
])('the renewal terms on %s say who charges what', (platform, sentence) => {
  expect(renewalTerms(plan, platform)).toContain(sentence);
});
