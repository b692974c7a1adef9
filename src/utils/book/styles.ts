import { FONTS, PALETTES } from '../../constants/theme';
import type { PageLayout } from '../../services/sharing';

const A4: PageLayout = { width: 595, height: 842, margin: 62 };
const LETTER: PageLayout = { ...A4, width: 612, height: 792 };
const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'PH'];

export const getPageLayout = (countryCode: string): PageLayout =>
  LETTER_COUNTRIES.includes(countryCode) ? LETTER : A4;

export const BOOK_FONTS = [FONTS.regular, FONTS.bold, FONTS.quran];

export const renderFontFace = (fontName: string, url: string): string =>
  `@font-face { font-family: ${fontName}; src: url(${url}) }`;

const colors = PALETTES.light;

// iOS omits backgrounds and prints lengths 7% larger, so the design is made of lines,
// and the title page is shorter than the paper. It also ignores the page number's rule.
export const renderStyles = ({ width, height, margin }: PageLayout): string => `
@page {
  size: ${width}pt ${height}pt;
  margin: ${margin}pt;
  @bottom-center { content: counter(page, var(--digits)); font: 8pt ${FONTS.regular}; color: ${colors.secondary} }
}
@page :first { @bottom-center { content: none } }
html { --digits: decimal; -webkit-text-size-adjust: none }
html[lang=ar] { --digits: arabic-indic }
body { font: 11pt/1.8 ${FONTS.regular}, sans-serif; color: ${colors.text}; overflow-wrap: break-word }
body, h1, h2, h3, p, blockquote { margin: 0 }
h1, h2, h3 { font-family: ${FONTS.bold}, sans-serif; font-weight: normal; line-height: 1.4; color: ${colors.skyTop} }
p { orphans: 2; widows: 2 }
svg { fill: ${colors.gold}; stroke: ${colors.gold} }
.quiet { font-size: 9pt; color: ${colors.secondary} }
.gold { color: ${colors.gold} }

.title-page { width: 84%; height: ${Math.round((height - 2 * margin) * 0.82)}pt; margin: ${Math.round((height - 2 * margin) * 0.09)}pt auto 0; table-layout: fixed; border: 4pt double ${colors.skyGold}; text-align: center }
.title-page td { padding: 24pt }
.title-page svg { width: 96pt; height: 96pt }
.title-page h1 { margin-top: 20pt; font-size: 30pt }
.author { margin: 4pt 0 36pt; font-size: 16pt }
.credits { height: 40pt }

.month { margin-bottom: 22pt; text-align: center; page-break-before: always; page-break-after: avoid }
.month svg { width: 28pt; height: 28pt; stroke-width: 2.5 }
.month h2 { font-size: 20pt }

article { margin-bottom: 24pt }
article.short, article header, blockquote { page-break-inside: avoid }
article header { margin-bottom: 6pt; padding-top: 10pt; border-top: 0.75pt solid ${colors.skyGold}; page-break-after: avoid }
h3 { font-size: 12pt }
.body p { margin-bottom: 5pt; white-space: pre-wrap }
blockquote { margin: 6pt 36pt 0; font-size: 9.5pt; text-align: center }
.arabic { font: 16pt/2.4 ${FONTS.quran}, serif }
`;
