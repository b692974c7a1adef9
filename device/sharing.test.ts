import { Platform, Share as TextShare } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { createSharing } from './sharing';

const mockPaths = new Set();

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => {
    mockPaths.add('/tmp/random.pdf');
    return { filePath: '/tmp/random.pdf' };
  }),
}));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const listPaths = prefix =>
    [...mockPaths].filter(path => path.startsWith(prefix));
  return {
    CachesDirectoryPath: '/cache',
    MainBundlePath: '/bundle',
    TemporaryDirectoryPath: '/tmp/',
    mkdir: async () => {},
    moveFile: async (from, to) => mockPaths.delete(from) && mockPaths.add(to),
    readDir: async directory =>
      listPaths(directory).map(path => ({
        path,
        name: path.slice(directory.length),
      })),
    readFile: async path => `file:${path}`,
    readFileAssets: async path => `asset:${path}`,
    unlink: async prefix =>
      listPaths(prefix).forEach(path => mockPaths.delete(path)),
  };
});

const LAYOUT = { width: 595, height: 842, margin: 60 };
const VOLUMES = ['one', 'two'].map(name => ({
  name,
  renderHtml: async () => `<p>${name}</p>`,
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  mockPaths.clear();
  Platform.OS = 'ios';
});

test('every volume exists under its name while the share sheet is open', async () => {
  let urlsOnDisk;
  Share.open.mockImplementationOnce(async () => {
    urlsOnDisk = [...mockPaths].map(path => `file://${path}`);
  });
  await createSharing().sharePdfs(VOLUMES, LAYOUT);
  expect(urlsOnDisk.map(url => url.split('/').at(-1))).toEqual([
    'one.pdf',
    'two.pdf',
  ]);
  expect(Share.open.mock.calls[0][0].urls).toEqual(urlsOnDisk);
});

test.each(['ios', 'android'])('no PDF stays after sharing on %s', async os => {
  Platform.OS = os;
  await createSharing().sharePdfs(VOLUMES, LAYOUT);
  await jest.runAllTimersAsync();
  expect([...mockPaths]).toEqual([]);
});

test('no PDF stays after a conversion fails', async () => {
  generatePDF.mockImplementationOnce(async () => {
    mockPaths.add('/tmp/partial.pdf');
    throw new Error('PDF conversion timed out');
  });
  await expect(createSharing().sharePdfs(VOLUMES, LAYOUT)).rejects.toThrow(
    'timed out',
  );
  expect([...mockPaths]).toEqual([]);
});

test('a launch removes the PDF that a kill left behind, and no other file', async () => {
  mockPaths.add('/tmp/left.pdf').add('/tmp/other.json');
  createSharing();
  await jest.runAllTimersAsync();
  expect([...mockPaths]).toEqual(['/tmp/other.json']);
});

test.each([
  ['ios', true],
  ['android', false],
])('margins apply once on %s', async (os, removesCssMargins) => {
  Platform.OS = os;
  await createSharing().sharePdfs(VOLUMES, LAYOUT);
  const [{ html, padding }] = generatePDF.mock.calls[0];
  expect([padding, html.includes('margin: 0')]).toEqual([
    60,
    removesCssMargins,
  ]);
});

test.each([
  ['ios', 'file:/bundle/Amiri.ttf'],
  ['android', 'asset:fonts/Amiri.ttf'],
])('a font comes from the installed app on %s', async (os, expected) => {
  Platform.OS = os;
  expect(await createSharing().readFontUrl('Amiri')).toBe(
    `data:font/ttf;base64,${expected}`,
  );
});

test('text is shared as a message', async () => {
  const share = jest.spyOn(TextShare, 'share').mockResolvedValue({});
  await createSharing().shareText('A verse');
  expect(share).toHaveBeenCalledWith({ message: 'A verse' });
});
