import { Parser } from 'htmlparser2';
import { cleanText } from '../text';

const BLOCK_TAG = /^(p|div|h[1-6]|[ou]l|li|blockquote|pre|hr|tr|figcaption)$/;
const HIDDEN_TAG = /^(script|style|head)$/;

// An attribute must have a value, so that "a <b and c> d" stays text.
const FORMATTING_TAG =
  /<\/?(?:a|b|i|u|s|br|hr|p|div|span|font|em|strong|strike|del|mark|su[bp]|code|img|[ou]l|li|h[1-6]|blockquote)(?:\s+[\w-]+=(?:"[^"<]*"|'[^'<]*'|[^\s"'<>]+))*\s*\/?>/;
const TAG_OR_SPECIAL_CHARACTER = new RegExp(
  `(${FORMATTING_TAG.source}|&#?\\w+;)|[<&\\n]`,
  'gi',
);
const ESCAPES: Record<string, string> = {
  '<': '&lt;',
  '&': '&amp;',
  '\n': '<br>',
};

export const BULLET = '• ';

export const hasFormattingTag = (text: string): boolean =>
  FORMATTING_TAG.test(text.toLowerCase());

/** What follows a link's `label`: its web address, unless the label already shows it. */
export const formatLinkTarget = (url: string, label: string): string =>
  /^https?:/i.test(url) && !label.endsWith(url) ? ` (${url})` : '';

/** Leaves no trailing space on a line, and at most one empty line in a row. */
export const normalizeLines = (text: string): string =>
  cleanText(text.replace(/[\u2028\u2029]/g, '\n').replace(/\u00A0/g, ' '))
    .split('\n')
    .map(line => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');

/** Each block becomes a line. Journey's editor writes an empty paragraph for an empty line. */
export const convertHtmlToText = (html: string): string => {
  const lines: string[] = [];
  let line = '';
  let listMarker = '';
  let linkUrl = '';
  let hiddenDepth = 0;
  let preformattedDepth = 0;
  /** The next number of each open list, or null for one with bullets. */
  const listNumbers: (number | null)[] = [];

  const endLine = () => {
    lines.push(listMarker + line);
    line = listMarker = '';
  };

  const parser = new Parser({
    onopentag: (name, attributes) => {
      if (name === 'br' || (BLOCK_TAG.test(name) && line)) {
        endLine();
      }
      if (name === 'ul' || name === 'ol') {
        listNumbers.push(name === 'ol' ? Number(attributes.start) || 1 : null);
      } else if (name === 'li') {
        const number = listNumbers.pop() ?? null;
        listNumbers.push(number && number + 1);
        listMarker = number ? `${number}. ` : BULLET;
      } else if (name === 'a') {
        linkUrl = attributes.href ?? '';
      } else if (name === 'pre') {
        preformattedDepth += 1;
      } else if (HIDDEN_TAG.test(name)) {
        hiddenDepth += 1;
      }
    },
    ontext: text => {
      if (hiddenDepth > 0) {
        return;
      }
      if (preformattedDepth > 0) {
        line += text;
      } else {
        const collapsed = text.replace(/[ \t\r\n]+/g, ' ');
        line += line ? collapsed : collapsed.trimStart();
      }
    },
    onclosetag: name => {
      if (name === 'p' || (BLOCK_TAG.test(name) && line)) {
        endLine();
      }
      if (name === 'ul' || name === 'ol') {
        listNumbers.pop();
        listMarker = '';
      } else if (name === 'a') {
        line += formatLinkTarget(linkUrl, line);
      } else if (name === 'td' || name === 'th') {
        line += ' ';
      } else if (name === 'pre') {
        preformattedDepth -= 1;
      } else if (HIDDEN_TAG.test(name)) {
        hiddenDepth -= 1;
      }
    },
  });
  parser.end(html);
  endLine();
  return normalizeLines(lines.join('\n'));
};

/** For typed text that may hold formatting tags. Its line breaks and other angle brackets stay. */
export const stripFormattingTags = (text: string): string =>
  hasFormattingTag(text) || /&#?\w+;/.test(text)
    ? convertHtmlToText(
        text.replace(
          TAG_OR_SPECIAL_CHARACTER,
          (character, markup?: string) => markup ?? ESCAPES[character]!,
        ),
      )
    : normalizeLines(text);
