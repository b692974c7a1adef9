import { convertHtmlToText, stripFormattingTags } from './html';
import { convertMarkdownToText } from './markdown';

test.each([
  ['Prayed \\(late\\)\\. Well\\-rested\\!', 'Prayed (late). Well-rested!'],
  ['# Friday\nA **good**, *calm* day', 'Friday\nA good, calm day'],
  ['One\n\n\n\nTwo\u2028Three', 'One\n\nTwo\nThree'],
  [
    '- dates\n- milk\n\n3. third\n4. fourth',
    '• dates\n• milk\n\n3. third\n4. fourth',
  ],
  ['- [x] Fajr\n- [ ] Duha', '✓ Fajr\n☐ Duha'],
  ['> Be patient\n\n---\n\nI will', 'Be patient\n\nI will'],
  [
    '[Talk](https://example.org/a) <https://example.org>',
    'Talk (https://example.org/a) https://example.org',
  ],
  ['[Yesterday](dayone://view?entryId=A)', 'Yesterday'],
  ['Sunset\n\n![](dayone-moment://A1)\n\nHome', 'Sunset\n\nHome'],
  ['![](dayone-moment:/video/A1)\n\n![](dayone-moment:/audio/B2)', ''],
  ['```\n2 * 3\n```', '2 * 3'],
  ['    Indented\\.', 'Indented.'],
  ['[note]: remember', '[note]: remember'],
  ['++Underlined++ and ==**marked**==', 'Underlined and marked'],
  ['C++ or C++, a == b == c, \\=\\=x\\=\\=', 'C++ or C++, a == b == c, ==x=='],
  ['Padded\0', 'Padded'],
  ['2019.', '2019.'],
  ['I <3 you, <name>. 2 < 3 & 5 * 4', 'I <3 you, <name>. 2 < 3 & 5 * 4'],
  ['<u>One</u><br>two &amp; three', 'One\ntwo & three'],
  ['**الحمد لله** على كل حال\\.', 'الحمد لله على كل حال.'],
])('the Markdown %j becomes %j', (markdown, expected) => {
  expect(convertMarkdownToText(markdown)).toBe(expected);
});

test.each([
  ['<p dir="auto">A <strong>good</strong>&nbsp;day&nbsp;</p>', 'A good day'],
  [
    '<p>One</p>\n<p>Two</p>\n<p></p>\n<p>Three<br>Four</p>',
    'One\nTwo\n\nThree\nFour',
  ],
  ['<h1>Title</h1>text', 'Title\ntext'],
  [
    '<ol><li><p>One</p><ul><li>Inner</li></ul></li><li>Two</li></ol>',
    '1. One\n• Inner\n2. Two',
  ],
  ['<p>&lt;b&gt; &amp; &#1587;</p>', '<b> & س'],
  ['<a href="https://example.org">Talk</a>', 'Talk (https://example.org)'],
  [
    '<style>p {}</style><script>run()</script><p>Text<img src="a.jpg"></p>',
    'Text',
  ],
  ['<pre>a\n  b</pre>', 'a\n  b'],
  ['<table><tr><td>a</td><td>b</td></tr><tr><td>c</td></tr></table>', 'a b\nc'],
])('the HTML %j becomes %j', (html, expected) => {
  expect(convertHtmlToText(html)).toBe(expected);
});

test.each([
  ['One<br>two <b>bold</b>\nthree', 'One\ntwo bold\nthree'],
  [
    '<b>Love</b> <3 <name> x<y & a <b and c> d',
    'Love <3 <name> x<y & a <b and c> d',
  ],
  ['R&D, tea&nbsp;&amp; cake', 'R&D, tea & cake'],
])('the note %j becomes %j', (note, expected) => {
  expect(stripFormattingTags(note)).toBe(expected);
});
