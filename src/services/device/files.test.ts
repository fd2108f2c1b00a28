import Share from 'react-native-share';
import { disk } from '../../../test/mocks/fileSystem';
import { deviceFiles } from './files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/mocks/fileSystem'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const CSV = '"customer"\r\n"Müller"\r\n';

beforeEach(() => disk.reset());

const download = options =>
  deviceFiles.download({
    url: 'https://doorpost.test/reports?format=csv',
    headers: { Authorization: 'Bearer token' },
    fileName: 'reports.csv',
    signal: new AbortController().signal,
    onProgress() {},
    ...options,
  });

async function aRunningDownload(options) {
  const result = download(options);
  await new Promise(setImmediate);
  return { result, job: disk.downloads.at(-1) };
}

async function aFinishedDownload() {
  const { result, job } = await aRunningDownload();
  job.end(CSV);
  return result;
}

test('a download lands in the cache under its name', async () => {
  const path = await aFinishedDownload();
  expect(path).toMatch(/^\/cache\/.+\/reports\.csv$/);
  expect(disk.text(path)).toBe(CSV);
});

test('the request carries its headers and bypasses the HTTP cache', async () => {
  const { job } = await aRunningDownload();
  expect(job.options).toMatchObject({
    fromUrl: 'https://doorpost.test/reports?format=csv',
    headers: { Authorization: 'Bearer token' },
    cacheable: false,
  });
});

test('progress is told in bytes when the length is unknown', async () => {
  const onProgress = jest.fn();
  const { job } = await aRunningDownload({ onProgress });
  job.options.progress({ contentLength: -1, bytesWritten: 8192 });
  expect(onProgress).toHaveBeenCalledWith(8192);
});

test('the next export removes the last one', async () => {
  await aFinishedDownload();
  const second = await aFinishedDownload();
  expect(disk.files()).toEqual([second]);
});

function loseConnection(job) {
  job.write('"customer"\r\n');
  job.fail('unexpected end of stream');
}

test.each([
  ['a refusal', job => job.endWithoutFile(403), 'status 403'],
  ['a lost connection', loseConnection, 'unexpected end'],
  [
    'a break that iOS could resume',
    job => job.options.resumable(),
    'broke off',
  ],
  [
    'a body that ends within a row',
    job => job.end(CSV.slice(0, -2)),
    'broke off',
  ],
  ['a hotel’s Wi-Fi page', job => job.end('<html></html>\r\n'), 'broke off'],
  [
    'a file that iOS could not save',
    job => job.endWithoutFile(200),
    'broke off',
  ],
])('%s is an error and leaves no file', async (_mishap, happen, message) => {
  const { result, job } = await aRunningDownload();
  happen(job);
  await expect(result).rejects.toThrow(message);
  expect(disk.files()).toEqual([]);
});

test('an abort stops a stalled download without waiting for it', async () => {
  const controller = new AbortController();
  const { result, job } = await aRunningDownload({ signal: controller.signal });
  controller.abort();
  await expect(result).rejects.toThrow('cancelled');
  expect(job.stopped).toBe(true);
});

test('a download that is already aborted never starts', async () => {
  await expect(download({ signal: AbortSignal.abort() })).rejects.toThrow(
    'cancelled',
  );
  expect(disk.downloads).toEqual([]);
});

test('an earlier download that still runs cannot shorten a later one', async () => {
  const earlier = await aRunningDownload();
  const path = await aFinishedDownload();
  earlier.job.write('"cust');
  expect(disk.text(path)).toBe(CSV);
});

test('the share sheet gets a CSV file, and closing it is no error', async () => {
  await deviceFiles.shareCsv('/cache/reports.csv');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/reports.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
