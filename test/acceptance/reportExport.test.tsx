import { waitFor } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import { see, tap, untilGone } from '../support';
import {
  aBusyOrganization,
  choose,
  chooseDays,
  openReports,
} from './officeSteps';

const DOWNLOAD = 'GET /reports?';
const FAILED = /^The export did not finish/;

let org;
beforeAll(async () => {
  org = await aBusyOrganization();
});

async function sharedFile(phone) {
  await waitFor(() => expect(phone.files.shared).toHaveLength(1));
  const [{ fileName, text }] = phone.files.shared;
  return { fileName, rows: parse(text, { bom: true, columns: true }) };
}

test('Export shares the filtered list as a CSV with one row per item', async () => {
  const phone = await openReports(org);
  await choose('Filter by facility', 'Linden Court');

  await tap('Export');

  const { rows } = await sharedFile(phone);
  expect(Object.keys(rows[0]).join()).toBe(
    'reportId,date,time,customer,facility,caretaker,group,item,done/qty,unit,comment',
  );
  expect(rows).toMatchObject([
    { item: 'Replace stairwell bulbs', comment: 'Second floor, "B" side' },
    { item: 'Test emergency lighting', 'done/qty': 'yes' },
    { item: 'Bulb', 'done/qty': '3', unit: 'pcs' },
  ]);
});

test('the export starts with the report that the list starts with', async () => {
  const phone = await openReports(org);
  await choose('Sort', 'Oldest first');

  await tap('Export');

  const { rows } = await sharedFile(phone);
  expect(rows[0]).toMatchObject({ date: '2021-02-20', time: '12:00' });
});

test('the file’s name tells what it holds', async () => {
  const phone = await openReports(org);
  await choose('Filter by customer', 'Northgate Housing');
  await chooseDays('2021-03-01', '2021-03-31');

  await tap('Export');

  expect((await sharedFile(phone)).fileName).toBe(
    'doorpost-reports_northgate-housing_2021-03-01-to-2021-03-31.csv',
  );
});

test('the page shows how much has been downloaded', async () => {
  const phone = await openReports(org);
  phone.files.download = ({ onProgress }) =>
    new Promise(() => onProgress(2_500_000));

  await tap('Export');

  await see('Exporting… 2.5 MB');
});

test('a cancelled export shares nothing, and is no failure', async () => {
  const phone = await openReports(org);
  phone.link.stall(DOWNLOAD);
  await tap('Export');
  await see('Preparing the export…');

  await tap('Cancel');

  await untilGone(/the export/i);
  expect(phone.files.shared).toEqual([]);
});

test('a download that fails shares nothing, and says so', async () => {
  const phone = await openReports(org);
  phone.link.drop(DOWNLOAD);

  await tap('Export');

  await see(FAILED);
  expect(phone.files.shared).toEqual([]);
});

test('Retry after a failure shares the whole file', async () => {
  const phone = await openReports(org);
  phone.files.setFailing(true);
  await tap('Export');
  await see(FAILED);
  phone.files.setFailing(false);

  await tap('Retry');

  expect((await sharedFile(phone)).rows).toHaveLength(5);
});

test('a failure is forgotten once the list is another', async () => {
  const phone = await openReports(org);
  phone.files.setFailing(true);
  await tap('Export');
  await see(FAILED);

  await choose('Sort', 'Oldest first');

  await untilGone(FAILED);
});

test('exporting offline asks for a connection', async () => {
  const phone = await openReports(org);
  await phone.goOffline();

  await tap('Export');

  await see('An export needs an internet connection.');
});
