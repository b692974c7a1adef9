import { createHash } from 'node:crypto';
import { type Language, LANGUAGES, languageSchema } from '@muhasabah/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Mustache from 'mustache';
import * as v from 'valibot';
import { STYLES } from './styles';
import { TEXTS } from './texts';

const STYLES_HASH = createHash('sha256').update(STYLES).digest('base64');

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: [`'sha256-${STYLES_HASH}'`],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

// Every link is relative, so that the pages work under a path prefix.
const LAYOUT = `<!doctype html>
<html lang="{{language}}" dir="{{texts.direction}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{>title}} | {{texts.appName}}</title>
  <style>${STYLES}</style>
</head>
<body>
  <header>
    <svg width="48" height="48" viewBox="-24 -24 48 48" fill="currentColor" aria-hidden="true">
      <path fill="none" stroke="currentColor" stroke-width="2.5"
        d="M0-21 6-15H15V-6L21 0 15 6V15H6L0 21-6 15H-15V6L-21 0-15-6V-15H-6Z"/>
      <path d="M0-9A9 9 0 1 0 8.5 3 7.4 7.4 0 0 1 0-9Z"/>
    </svg>
    <p>{{texts.appName}}</p>
    <h1>{{>title}}</h1>
  </header>
  <main>
    {{>content}}
  </main>
  <footer>
    {{>relatedLink}}
    <nav aria-label="{{texts.languageLabel}}">
      {{#languageLinks}}
      <a href="?language={{code}}" lang="{{code}}" aria-current="{{isCurrent}}">{{name}}</a>
      {{/languageLinks}}
    </nav>
  </footer>
</body>
</html>`;

const OPERATOR = `
<p>
  <strong><bdi>{{operator.name}}</bdi></strong><br>
  <a href="mailto:{{operator.contact}}" dir="ltr">{{operator.contact}}</a>
</p>`;

/** Mustache partials. Each can use `language`, `texts` and the `operator` partial. */
export type Page = Record<'title' | 'content' | 'relatedLink', string>;

const languageQuerySchema = v.object({
  language: v.pipe(
    v.string(),
    v.transform(tag => tag.toLowerCase().split(/[-_]/)[0]),
    languageSchema,
  ),
});

export const getLanguage = (request: FastifyRequest): Language => {
  const query = v.safeParse(languageQuerySchema, request.query);
  if (query.success) {
    return query.output.language;
  }
  const accepted = request.languages([...LANGUAGES]);
  return v.is(languageSchema, accepted) ? accepted : 'en';
};

export const sendPage = (
  reply: FastifyReply,
  page: Page,
  view: object,
): FastifyReply => {
  const language = getLanguage(reply.request);
  const languageLinks = LANGUAGES.map(code => ({
    code,
    name: TEXTS[code].languageName,
    isCurrent: code === language,
  }));
  const html = Mustache.render(
    LAYOUT,
    { ...view, language, languageLinks, texts: TEXTS[language] },
    { ...page, operator: OPERATOR },
  );
  reply.helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  return reply.type('text/html; charset=utf-8').send(html);
};
