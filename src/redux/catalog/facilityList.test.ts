import { listFacilities, searchFacilities } from './facilityList';

const CUSTOMERS = new Map([
  ['northgate', { name: 'Northgate Housing' }],
  ['cafes', { name: 'Cafés Réunis' }],
]);

const aFacility = (name, given = {}) => ({
  id: name,
  name,
  customerId: 'northgate',
  address: '',
  ...given,
});

const namesOf = facilities => facilities.map(({ name }) => name);

const sorted = (...names) =>
  namesOf(
    listFacilities(
      names.map(name => aFacility(name)),
      CUSTOMERS,
    ),
  );

const LISTED = listFacilities(
  [
    aFacility('Linden Court', { address: 'Linden Street 8, Eastfield' }),
    aFacility('Ärztehaus', { address: 'Hauptstraße 12' }),
    aFacility('Kiosk', { customerId: 'cafes' }),
  ],
  CUSTOMERS,
);

const found = query => namesOf(searchFacilities(LISTED, query));

test('names sort regardless of case and accents', () => {
  expect(sorted('Zoe', 'Ärzte', 'anna')).toEqual(['anna', 'Ärzte', 'Zoe']);
});

test('numbers in names sort by their value', () => {
  expect(sorted('Block 10', 'Block 2')).toEqual(['Block 2', 'Block 10']);
});

test.each([
  ['name', 'ARZTE', 'Ärztehaus'],
  ['customer', 'cafes reunis', 'Kiosk'],
  ['address', 'hauptstrasse', 'Ärztehaus'],
])('the %s is searched regardless of case and accents', (_, query, name) => {
  expect(found(query)).toEqual([name]);
});

test('the words of a search may come from different fields', () => {
  expect(found('eastfield, northgate ')).toEqual(['Linden Court']);
});

test('a blank search shows everything', () => {
  expect(found('  ')).toHaveLength(3);
});

test('a facility whose customer is gone is still listed', () => {
  expect(namesOf(listFacilities([aFacility('Kiosk')], new Map()))).toEqual([
    'Kiosk',
  ]);
});
