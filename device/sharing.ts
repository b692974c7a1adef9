import {
  MainBundlePath,
  moveFile,
  readDir,
  readFile,
  readFileAssets,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform, Share } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import type { PageLayout, Sharing } from '../src/services/sharing';
import { withSystemDialog } from './appState';
import { shareFiles } from './cachedFiles';

// The library prints on the load event, which waits only for fonts that a layout has requested.
const FORCE_LAYOUT = '<script>document.body.offsetHeight</script>';
// iOS takes its margins from `padding`, which Android ignores in favour of the page's own.
const NO_CSS_MARGINS = '<style>@page { margin: 0 }</style>';

// The library always writes here, and leaves its file behind after a failure or a kill.
const removeTemporaryPdfs = async () => {
  try {
    const files = await readDir(TemporaryDirectoryPath);
    const pdfs = files.filter(({ name }) => name.endsWith('.pdf'));
    await Promise.all(pdfs.map(({ path }) => unlink(path)));
  } catch {
    // The next launch tries again.
  }
};

const printHtml = (html: string, { width, height, margin }: PageLayout) =>
  generatePDF({
    html: html + (Platform.OS === 'ios' ? NO_CSS_MARGINS : '') + FORCE_LAYOUT,
    width,
    height,
    padding: margin,
    // The default on iOS is cream, which a printer would ink over the whole page.
    bgColor: '#FFFFFF',
  });

export const createSharing = (): Sharing => {
  const launchCleanup = removeTemporaryPdfs();
  return {
    shareText: async message => {
      await withSystemDialog(() => Share.share({ message }));
    },

    sharePdfs: (documents, layout) =>
      shareFiles('application/pdf', async directory => {
        await launchCleanup;
        try {
          for (const { name, renderHtml } of documents) {
            const { filePath } = await printHtml(await renderHtml(), layout);
            await moveFile(filePath, `${directory}/${name}.pdf`);
          }
        } finally {
          await removeTemporaryPdfs();
        }
        return documents.map(({ name }) => `${name}.pdf`);
      }),

    readFontUrl: async fontName => {
      const base64 = await (Platform.OS === 'android'
        ? readFileAssets(`fonts/${fontName}.ttf`, 'base64')
        : readFile(`${MainBundlePath}/${fontName}.ttf`, 'base64'));
      return `data:font/ttf;base64,${base64}`;
    },
  };
};
