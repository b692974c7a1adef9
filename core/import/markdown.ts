import MarkdownIt, { type Token } from 'markdown-it';
import { cleanText } from '../text';
import {
  BULLET,
  formatLinkTarget,
  hasFormattingTag,
  normalizeLines,
} from './html';

// These rules would hide typed text, or leave an indented paragraph's escapes in place.
const DISABLED_RULES = ['code', 'html_block', 'reference', 'table'];

// Day One's additions to Markdown: ++underline++ and ==highlight==.
const EXTRA_EMPHASIS = /(?<![\w\\+=])(\+\+|==)(?![\s+=])(.{1,5000}?)(?<!\s)\1/g;
const CHECKBOX = /^\[([ xX])\](?: |$)/;
const LINE_BREAK_TAG = /^<(br|\/p|\/div|\/li|\/h\d)\b/i;

const createParser = () =>
  new MarkdownIt({ html: true }).disable(DISABLED_RULES);
let parser: ReturnType<typeof createParser> | undefined;

const convertInlineTokens = (tokens: Token[]): string => {
  let text = '';
  let linkUrl = '';
  for (const token of tokens) {
    switch (token.type) {
      case 'softbreak':
      case 'hardbreak':
        text += '\n';
        break;
      case 'link_open':
        linkUrl =
          token.markup === 'autolink' ? '' : String(token.attrGet('href'));
        break;
      case 'link_close':
        text += formatLinkTarget(linkUrl, text);
        break;
      case 'image':
        text += convertInlineTokens(token.children ?? []);
        break;
      case 'html_inline':
        if (LINE_BREAK_TAG.test(token.content)) {
          text += '\n';
        } else if (!hasFormattingTag(token.content)) {
          text += token.content;
        }
        break;
      default:
        text += token.content;
    }
  }
  return text;
};

const addListMarker = (marker: string, text: string): string =>
  marker === BULLET && CHECKBOX.test(text)
    ? text.replace(CHECKBOX, (_, mark) => (mark === ' ' ? '☐ ' : '✓ '))
    : marker + text;

/** Keeps the writer's lines: two blocks have an empty line between them only if they had one. */
export const convertMarkdownToText = (markdown: string): string => {
  parser ??= createParser();
  const lines: string[] = [];
  let listMarker = '';
  let previousEndLine = 0;
  const source = cleanText(markdown).replace(EXTRA_EMPHASIS, '$2');
  for (const token of parser.parse(source, {})) {
    if (token.type === 'list_item_open') {
      listMarker += token.info ? `${token.info}${token.markup} ` : BULLET;
    } else if (token.type === 'list_item_close' && listMarker) {
      // A line such as "2019." parses as an empty list item.
      lines.push(listMarker);
      listMarker = '';
    } else if (token.type === 'inline' || token.type === 'fence') {
      const [startLine, endLine] = token.map!;
      if (startLine > previousEndLine) {
        lines.push('');
      }
      const text = token.children
        ? convertInlineTokens(token.children)
        : `${token.info}\n${token.content}`;
      lines.push(addListMarker(listMarker, text));
      listMarker = '';
      previousEndLine = endLine;
    }
  }
  return normalizeLines(lines.join('\n'));
};
