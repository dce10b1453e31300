import Handlebars from 'handlebars';
import { getTranslator, type Language } from '../../../localization/translator.js';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../authSchemas.js';
import { RESET_PAGE_STYLES } from './styles.js';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96" fill="none" stroke-linecap="round" stroke-linejoin="round">
<rect width="96" height="96" rx="22" fill="#0A7683"/>
<circle cx="48" cy="48" r="30" stroke="#FFFFFF" stroke-width="6" stroke-dasharray="48.83 14" transform="rotate(13.4 48 48)"/>
<path d="M31 49h7l5-13 9 25 5-12h8" stroke="#FFFFFF" stroke-width="5"/>
</svg>`;
const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}`;

const MESSAGE_ICON_PATHS = {
  changed: 'M4.5 12.5l5 5 10-11',
  expired: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7v5l3.5 2',
  unavailable: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7.5v5.5M12 16.5v.01',
};

type MessageKind = keyof typeof MESSAGE_ICON_PATHS;

export interface ResetForm {
  token: string;
  email: string;
  invalidField?: 'password' | 'confirmation';
}

const renderLayout = Handlebars.compile(`<!doctype html>
<html lang="{{language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{{title}} · Rotorvia</title>
  <link rel="icon" href="${LOGO_URL}">
  <style>${RESET_PAGE_STYLES}</style>
</head>
<body>
  <header><img src="${LOGO_URL}" width="44" height="44" alt="">Rotorvia</header>
  {{{contentHtml}}}
</body>
</html>`);

// URLs are relative, so the page also works under a proxy's path prefix.
const renderForm = Handlebars.compile(`<main>
  <h1>{{text.title}}</h1>
  <p>{{text.account}}</p>
  <form method="post" action="reset?language={{language}}" novalidate>
    <input type="hidden" name="token" value="{{token}}">
    <input hidden autocomplete="username" value="{{email}}">
    <label for="password">{{text.password}}</label>
    <input id="password" name="password" type="password" autocomplete="new-password" required autofocus
      aria-describedby="password-hint" {{#if isPasswordInvalid}}aria-invalid="true"{{/if}}>
    <p id="password-hint" class="hint">{{text.passwordHint}}</p>
    <label for="confirmation">{{text.confirmation}}</label>
    <input id="confirmation" name="confirmation" type="password" autocomplete="new-password" required
      {{#if isConfirmationInvalid}}aria-invalid="true" aria-describedby="mismatch"{{/if}}>
    {{#if isConfirmationInvalid}}<p id="mismatch" class="hint" role="alert">{{text.mismatch}}</p>{{/if}}
    <button>{{text.submit}}</button>
    <p class="hint">{{text.signOutNote}}</p>
  </form>
</main>`);

const renderMessage = Handlebars.compile(`<main class="message">
  <svg class="badge" viewBox="0 0 24 24" aria-hidden="true"><path d="{{iconPath}}"/></svg>
  <h1>{{title}}</h1>
  <p>{{body}}</p>
</main>`);

export function renderFormPage(language: Language, { token, email, invalidField }: ResetForm) {
  const t = getTranslator(language);
  const text = {
    title: t('resetPage.title'),
    account: t('resetPage.account', { email }),
    password: t('resetPage.password'),
    passwordHint: t('resetPage.passwordHint', {
      min: MIN_PASSWORD_LENGTH,
      max: MAX_PASSWORD_LENGTH,
    }),
    confirmation: t('resetPage.confirmation'),
    mismatch: t('resetPage.mismatch'),
    submit: t('resetPage.submit'),
    signOutNote: t('resetPage.signOutNote'),
  };
  const contentHtml = renderForm({
    language,
    token,
    email,
    text,
    isPasswordInvalid: invalidField === 'password',
    isConfirmationInvalid: invalidField === 'confirmation',
  });
  return renderLayout({ language, title: text.title, contentHtml });
}

export function renderMessagePage(language: Language, kind: MessageKind): string {
  const t = getTranslator(language);
  const title = t(`resetPage.${kind}.title`);
  const body = t(`resetPage.${kind}.body`);
  const contentHtml = renderMessage({ title, body, iconPath: MESSAGE_ICON_PATHS[kind] });
  return renderLayout({ language, title, contentHtml });
}
