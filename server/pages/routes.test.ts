import { LANGUAGES } from '@muhasabah/core';
import { startTestServer } from '../../test/support/server';
import { getOperator } from './operator';
import { TEXTS } from './texts';

let server;
beforeAll(async () => {
  server = await startTestServer({
    env: {
      OPERATOR_NAME: 'Diary <Team>',
      OPERATOR_CONTACT: 'help@example.com',
    },
  });
});
afterAll(() => server.stop());

describe.each(['/privacy', '/account/delete'])('%s', path => {
  test.each([
    ['?language=ar', 'tr', 'ar'],
    ['?language=MS-my', 'tr', 'ms'],
    ['?language=fr', 'fr-FR, en;q=0.5, id-ID;q=0.8', 'id'],
    ['', 'tr-TR', 'tr'],
    ['', 'fr', 'en'],
    ['', '*', 'en'],
  ])(
    'with query %j and Accept-Language %j is in %s',
    async (query, header, language) => {
      const response = await fetch(server.url + path + query, {
        headers: { 'accept-language': header },
      });
      expect(await response.text()).toContain(`<html lang="${language}"`);
    },
  );

  test("escapes the operator's name", async () => {
    const response = await fetch(server.url + path);
    expect(await response.text()).toContain('Diary &lt;Team&gt;');
  });
});

test.each(LANGUAGES)('the %s privacy policy has every paragraph', language => {
  const countParagraphs = ({ privacy }) =>
    privacy.sections.map(({ paragraphs }) => paragraphs.length);
  expect(countParagraphs(TEXTS[language])).toEqual(countParagraphs(TEXTS.en));
});

test('/operator needs no token', async () => {
  expect(await server.call('GET', '/operator')).toEqual({
    status: 200,
    body: { name: 'Diary <Team>', contact: 'help@example.com' },
  });
});

test.each([
  ['diary@example.com', 'example.com'],
  ['"Diary, Ltd" <diary@example.com>', 'Diary, Ltd'],
])('the operator defaults to a MAIL_FROM of %s', (MAIL_FROM, name) => {
  expect(getOperator({ MAIL_FROM })).toEqual({
    name,
    contact: 'diary@example.com',
  });
});

test('the API accepts no form body', async () => {
  const response = await fetch(`${server.url}/auth/email/request`, {
    method: 'POST',
    body: new URLSearchParams({ email: 'name@example.com' }),
  });
  expect(await response.json()).toEqual({ error: 'invalid_request' });
});
