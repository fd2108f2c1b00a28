import { describeProgress, exportFileName } from './exportText';

const NOW = Date.parse('2027-01-07T09:47');

const named = title => ({ id: 'id', title });

const nameForCustomer = title =>
  exportFileName({ customer: named(title), period: 'Today' }, NOW);

describe('an export’s file name', () => {
  test('gives the day of the export when the list has no dates', () => {
    expect(exportFileName({}, NOW)).toBe(
      'doorpost-reports_as-of-2027-01-07.csv',
    );
  });

  test('names every filter', () => {
    const filters = {
      customer: named('Northgate'),
      facility: named('Linden Court'),
      caretaker: named('Mara'),
      period: 'Last month',
    };

    expect(exportFileName(filters, NOW)).toBe(
      'doorpost-reports_northgate_linden-court_mara_2026-12-01-to-2026-12-31.csv',
    );
  });

  test('spells a name in plain ASCII', () => {
    expect(nameForCustomer('Müller & Söhne / Straße 5.')).toBe(
      'doorpost-reports_muller-sohne-strasse-5_2027-01-07.csv',
    );
  });

  test('leaves out a name that ASCII cannot spell', () => {
    expect(nameForCustomer('東京 🏢')).toBe('doorpost-reports_2027-01-07.csv');
  });

  test('shortens a long name', () => {
    expect(nameForCustomer('a'.repeat(120))).toContain(`_${'a'.repeat(32)}_`);
  });
});

test.each([
  [0, 'Preparing the export…'],
  [300, 'Exporting… 1 KB'],
  [12_340_000, 'Exporting… 12.3 MB'],
])('after %d bytes the progress reads "%s"', (bytes, text) => {
  expect(describeProgress(bytes)).toBe(text);
});
