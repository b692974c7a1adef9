/** In points, 72 to the inch. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface PdfDocument {
  /** Without an extension. */
  name: string;
  /** Called when the previous document is done, so that only one is in memory. */
  renderHtml(): Promise<string>;
}

/** Both share functions resolve when the share sheet closes, whether or not the user sent anything. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  sharePdfs(documents: PdfDocument[], layout: PageLayout): Promise<void>;
  /** A `data:` URL of one of the app's fonts, for a document to embed. */
  readFontUrl(fontName: string): Promise<string>;
}
