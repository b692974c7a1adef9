import type { Sharing } from '../../src/services/sharing';
import { browserFiles } from './files';

const FONT_LOADERS = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  query: '?inline',
  import: 'default',
});

/** Downloads what a phone would share. A book arrives as its HTML, for the browser to print. */
export const browserSharing: Sharing = {
  shareText: text =>
    browserFiles.share({
      name: 'shared.txt',
      mimeType: 'text/plain',
      parts: [text],
    }),

  sharePdfs: async documents => {
    for (const { name, renderHtml } of documents) {
      await browserFiles.share({
        name: `${name}.html`,
        mimeType: 'text/html',
        parts: [await renderHtml()],
      });
    }
  },

  readFontUrl: fontName =>
    FONT_LOADERS[`../../assets/fonts/${fontName}.ttf`]!(),
};
