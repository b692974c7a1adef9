import { appendFile, pickFile, read } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { createFiles } from './files';

const mockCache = new Map();
const mockDocuments = new Map();

jest.mock('react-native-share', () => ({ open: jest.fn() }));
// As on a phone, only `copyFile` can be trusted with a picked document.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  pickFile: jest.fn(),
  mkdir: async () => {},
  writeFile: async (path, text) => mockCache.set(path, Buffer.from(text)),
  appendFile: jest.fn(async (path, text, encoding) =>
    mockCache.set(
      path,
      Buffer.concat([mockCache.get(path), Buffer.from(text, encoding)]),
    ),
  ),
  copyFile: async (uri, path) => mockCache.set(path, mockDocuments.get(uri)),
  stat: async path => ({ size: mockCache.get(path).length }),
  read: jest.fn(async (path, length, start, encoding) =>
    mockCache.get(path).toString(encoding, start, start + length),
  ),
  unlink: async folder => {
    const paths = [...mockCache.keys()].filter(path => path.startsWith(folder));
    if (!paths.length) {
      throw new Error('ENOENT');
    }
    paths.forEach(path => mockCache.delete(path));
  },
}));

const DIARY = {
  name: 'يوميات #1.txt',
  mimeType: 'text/plain',
  parts: ['صليت ', 'Fajr'],
};

const pickText = (text, readFile) => {
  mockDocuments.set('content://backup', Buffer.from(text));
  pickFile.mockResolvedValueOnce(['content://backup']);
  return createFiles().pick(readFile);
};

beforeEach(() => {
  jest.useFakeTimers();
  mockCache.clear();
  Share.open.mockReset();
  Platform.OS = 'ios';
});

test('the share sheet gets the whole file, and no copy stays', async () => {
  let received;
  Share.open.mockImplementation(async ({ url, type }) => {
    received = [
      type,
      String(mockCache.get(decodeURIComponent(new URL(url).pathname))),
    ];
  });
  await createFiles().share(DIARY);
  expect(received).toEqual(['text/plain', 'صليت Fajr']);
  expect(mockCache.size).toBe(0);
});

test('closing the share sheet is no failure', async () => {
  await createFiles().share(DIARY);
  expect(Share.open.mock.calls).toMatchObject([[{ failOnCancel: false }]]);
});

test('on Android the chosen app has five minutes to read the file', async () => {
  Platform.OS = 'android';
  await createFiles().share(DIARY);
  await jest.advanceTimersByTimeAsync(4 * 60_000);
  expect(mockCache.size).toBe(1);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(mockCache.size).toBe(0);
});

test('a copy that a kill left behind goes at the next launch', async () => {
  Platform.OS = 'android';
  await createFiles().share(DIARY);
  createFiles();
  expect(mockCache.size).toBe(0);
});

test.each(['android', 'ios'])(
  'on %s a full disk shares nothing and leaves nothing',
  async os => {
    Platform.OS = os;
    appendFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(createFiles().share(DIARY)).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
    expect(mockCache.size).toBe(0);
  },
);

test('cancelling the picker gives null', async () => {
  pickFile.mockResolvedValueOnce([]);
  expect(await createFiles().pick(jest.fn())).toBeNull();
});

test('a picked file is measured without being read', async () => {
  read.mockClear();
  expect(await pickText('صليت', async file => file.byteCount)).toBe(8);
  expect(read).not.toHaveBeenCalled();
});

test('a range of a picked file is read, and no copy stays', async () => {
  const bytes = await pickText('صليت', file => file.readBytes(2, 4));
  expect(Buffer.from(bytes).toString()).toBe('لي');
  expect(mockCache.size).toBe(0);
});

test('a failed read leaves no copy', async () => {
  read.mockRejectedValueOnce(new Error('EIO'));
  await expect(pickText('{}', file => file.readBytes(0, 2))).rejects.toThrow(
    'EIO',
  );
  expect(mockCache.size).toBe(0);
});
