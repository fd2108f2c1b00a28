// Stands in for @dr.pogodin/react-native-fs. A test plays the server's part in each download.

/** Path to text, or to null for a folder. */
const entries = new Map();
const within = path => [...entries.keys()].filter(key => key.startsWith(path));

export const disk = {
  downloads: [],
  files: () => [...entries.keys()].filter(path => entries.get(path) !== null),
  text: path => entries.get(path),
  reset() {
    entries.clear();
    disk.downloads = [];
  },
};

export const CachesDirectoryPath = '/cache';
export const exists = async path => within(path).length > 0;
export const mkdir = async path => entries.set(path, null);

export async function unlink(path) {
  if (!(await exists(path))) {
    throw new Error('ENOENT');
  }
  within(path).forEach(key => entries.delete(key));
}

export async function read(path, length, position) {
  if (!entries.has(path)) {
    throw new Error('ENOENT');
  }
  return Buffer.from(entries.get(path)).toString(
    'latin1',
    position,
    position + length,
  );
}

export function downloadFile(options) {
  const promise = new Promise((resolve, reject) => {
    const write = text => entries.set(options.toFile, text);
    disk.downloads.push({
      options,
      stopped: false,
      write,
      end(text) {
        write(text);
        resolve({ statusCode: 200, bytesWritten: Buffer.byteLength(text) });
      },
      // The library resolves whatever the status, and also when iOS cannot move the file into place.
      endWithoutFile: statusCode => resolve({ statusCode, bytesWritten: 0 }),
      fail: message => reject(new Error(message)),
    });
  });
  return { jobId: disk.downloads.length, promise };
}

export function stopDownload(jobId) {
  disk.downloads[jobId - 1].stopped = true;
}
