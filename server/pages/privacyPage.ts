import type { Page } from './layout';

export const PRIVACY_PAGE: Page = {
  title: '{{texts.privacy.title}}',
  content: `
{{#texts.privacy.sections}}
<section>
  <h2>{{heading}}</h2>
  {{#paragraphs}}<p>{{.}}</p>{{/paragraphs}}
</section>
{{/texts.privacy.sections}}
<section id="contact">
  <h2>{{texts.privacy.contactHeading}}</h2>
  <p>{{texts.privacy.contactText}}</p>
  {{>operator}}
</section>`,
  relatedLink:
    '<a href="account/delete?language={{language}}">{{texts.deletion.title}}</a>',
};
