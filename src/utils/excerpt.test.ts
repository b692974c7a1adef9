import { parseQuery } from '@muhasabah/core';
import { getExcerpt } from './excerpt';

const renderExcerpt = (text, query) =>
  getExcerpt(text, parseQuery(query))
    .map(part => (part.isMatch ? `[${part.text}]` : part.text))
    .join('');

test('starts at a word shortly before the first match', () => {
  const text = `${"It's a well-worn day. ".repeat(30)}I read the\nQur'an.`;
  expect(renderExcerpt(text, 'quran')).toBe("…day. I read the [Qur'an].");
});

test('shows a match at the end of a text without spaces', () => {
  expect(renderExcerpt(`${'x'.repeat(900)}soup`, 'soup')).toBe('…[soup]');
});
