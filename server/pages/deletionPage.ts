import type { Page } from './layout';

const ERROR_ATTRIBUTES =
  '{{#error}}aria-invalid="true" aria-describedby="error" autofocus{{/error}}';

const ERROR_MESSAGE =
  '{{#error}}<p id="error" class="error" role="alert">{{error}}</p>{{/error}}';

const HELP = `
<section>
  <h2>{{helpHeading}}</h2>
  <p>{{helpText}}</p>
  {{>operator}}
</section>`;

const STEPS = {
  email: `
<form method="post" action="?language={{language}}" novalidate>
  <p>{{introduction}}</p>
  <label for="email">{{emailLabel}}</label>
  <input id="email" name="email" type="email" value="{{email}}" dir="ltr"
    autocomplete="email" required ${ERROR_ATTRIBUTES}>
  ${ERROR_MESSAGE}
  <button>{{sendCode}}</button>
</form>
${HELP}`,

  code: `
<form method="post" action="?language={{language}}" novalidate>
  <p>{{codeSent}}<br><strong dir="ltr">{{email}}</strong></p>
  <input name="email" type="hidden" value="{{email}}">
  <label for="code">{{codeLabel}}</label>
  <input id="code" name="code" inputmode="numeric" dir="ltr"
    autocomplete="one-time-code" required ${ERROR_ATTRIBUTES}>
  ${ERROR_MESSAGE}
  <p class="inset">{{warning}}</p>
  <button class="destructive">{{confirm}}</button>
  <button class="secondary" form="resend">{{resend}}</button>
  <a href="?language={{language}}">{{useOtherEmail}}</a>
</form>
<form id="resend" method="post" action="?language={{language}}" hidden>
  <input name="email" type="hidden" value="{{email}}">
</form>
${HELP}`,

  deleted: `
<section>
  <h2>{{deletedHeading}}</h2>
  <p>{{deletedText}}</p>
</section>`,

  notFound: `
<section>
  <h2>{{notFoundHeading}}</h2>
  <p>{{notFoundText}}</p>
  <a href="?language={{language}}">{{useOtherEmail}}</a>
</section>
${HELP}`,
};

export type DeletionStep = keyof typeof STEPS;

export const getDeletionPage = (step: DeletionStep): Page => ({
  title: '{{texts.deletion.title}}',
  content: `{{#texts.deletion}}${STEPS[step]}{{/texts.deletion}}`,
  relatedLink:
    '<a href="../privacy?language={{language}}">{{texts.privacy.title}}</a>',
});
