/** Eta templates. `<%= %>` escapes its value; `<%~ %>` does not, and is used only for constants and partials. */
import { drawBrandMark, drawSpecies, drawWordmark, toSvg } from '@kievit/artwork';
import type { Language } from '@kievit/domain';
import { Eta } from 'eta';
import { STYLESHEET } from './stylesheet.ts';
import { DELETION_TEXTS } from './texts/deletion.ts';
import { INVITE_TEXTS } from './texts/invite.ts';
import { LAYOUT_TEXTS } from './texts/layout.ts';
import type { LegalDocument } from './texts/legal-document.ts';

const toDataUrl = (svg: string) => `data:image/svg+xml,${encodeURIComponent(svg)}`;

const BRAND_MARK_SVG = toSvg(drawBrandMark());
const LAYOUT_ASSETS = {
  stylesheet: STYLESHEET,
  logoSvg: BRAND_MARK_SVG + toSvg(drawWordmark()),
  iconUrl: toDataUrl(BRAND_MARK_SVG),
};
const INVITE_PICTURE_URL = toDataUrl(toSvg(drawSpecies('vanellus-vanellus', 'waders')));

const LAYOUT_TEMPLATE = `<!doctype html>
<html lang="<%= it.language %>">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta property="og:title" content="<%= it.title %>">
    <title><%= it.title %> · Kievit</title>
    <link rel="icon" href="<%= it.iconUrl %>">
    <style><%~ it.stylesheet %></style>
  </head>
  <body>
    <header>
      <div class="brand" role="img" aria-label="Kievit"><%~ it.logoSvg %></div>
      <% const { code, name } = it.texts.otherLanguage %>
      <a href="<%= it.path %>?language=<%= code %>" lang="<%= code %>"><%= name %></a>
    </header>
    <main>
      <h1><%= it.title %></h1>
      <%~ it.bodyHtml %>
    </main>
    <footer>
      <a href="/privacy?language=<%= it.language %>"><%= it.texts.privacy %></a>
      <a href="/terms?language=<%= it.language %>"><%= it.texts.terms %></a>
      <a href="/delete-account?language=<%= it.language %>"><%= it.texts.deleteAccount %></a>
    </footer>
  </body>
</html>`;

const LEGAL_TEMPLATE = `
  <p><%= it.summary %></p>
  <% for (const section of it.sections) { %>
    <h2><%= section.heading %></h2>
    <ul><% for (const statement of section.statements) { %><li><%= statement %></li><% } %></ul>
  <% } %>
  <h2><%= it.contact.heading %></h2>
  <p><%= it.contact.text %> <a href="mailto:<%= it.staffEmail %>"><%= it.staffEmail %></a>.</p>
  <p class="note"><%= it.version %></p>`;

const INVITE_TEMPLATE = `
  <img class="picture" src="<%= it.pictureUrl %>" alt="">
  <p><%= it.text %></p>
  <a class="button" href="<%= it.appUrl %>"><%= it.openApp %></a>
  <p class="note"><%= it.installHint %></p>`;

const DELETION_EMAIL_TEMPLATE = `
  <p><%= it.text %></p>
  <ul><% for (const consequence of it.consequences) { %><li><%= consequence %></li><% } %></ul>
  <form method="post" action="/delete-account?language=<%= it.language %>">
    <label for="email"><%= it.label %></label>
    <input id="email" name="email" type="email" autocomplete="email" required value="<%= it.email %>"
      aria-invalid="<%= Boolean(it.error) %>" aria-describedby="error">
    <p id="error" class="error" role="alert"><%= it.error %></p>
    <button class="button"><%= it.submit %></button>
  </form>
  <p class="note"><%= it.note %></p>`;

const DELETION_CODE_TEMPLATE = `
  <p><%= it.sentTo %> <strong><%= it.email %></strong>. <%= it.warning %></p>
  <form method="post" action="/delete-account/confirm?language=<%= it.language %>">
    <input name="email" type="hidden" value="<%= it.email %>">
    <label for="code"><%= it.label %></label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus
      aria-invalid="<%= Boolean(it.error) %>" aria-describedby="error">
    <p id="error" class="error" role="alert"><%= it.error %></p>
    <button class="button danger"><%= it.submit %></button>
  </form>
  <p class="note"><a href="/delete-account?language=<%= it.language %>"><%= it.restart %></a></p>`;

const MESSAGE_TEMPLATE = '<p><%= it.text %></p>';

const eta = new Eta();

/** `path` is the address at which the language switch loads this page. */
function renderPage(language: Language, path: string, template: string, data: { title: string }): string {
  return eta.renderString(LAYOUT_TEMPLATE, {
    ...LAYOUT_ASSETS,
    language,
    path,
    title: data.title,
    texts: LAYOUT_TEXTS[language],
    bodyHtml: eta.renderString(template, { ...data, language }),
  });
}

export function renderLegalPage(
  language: Language,
  path: string,
  document: LegalDocument,
  staffEmail: string,
) {
  const data = { ...document, staffEmail };
  return renderPage(language, path, LEGAL_TEMPLATE, data);
}

/** `path` is both this page's path and the app's route. */
export function renderInvitePage(language: Language, path: string): string {
  const data = {
    ...INVITE_TEXTS[language].invite,
    appUrl: `kievit:/${path}`,
    pictureUrl: INVITE_PICTURE_URL,
  };
  return renderPage(language, path, INVITE_TEMPLATE, data);
}

export const renderBrokenInvitePage = (language: Language, path: string) =>
  renderPage(language, path, MESSAGE_TEMPLATE, INVITE_TEXTS[language].brokenLink);

export function renderDeletionEmailForm(language: Language, email = '', error = ''): string {
  const data = { ...DELETION_TEXTS[language].emailForm, email, error };
  return renderPage(language, '/delete-account', DELETION_EMAIL_TEMPLATE, data);
}

export function renderDeletionCodeForm(language: Language, email: string, error = ''): string {
  const data = { ...DELETION_TEXTS[language].codeForm, email, error };
  return renderPage(language, '/delete-account', DELETION_CODE_TEMPLATE, data);
}

export const renderDeletionReceipt = (language: Language) =>
  renderPage(language, '/delete-account', MESSAGE_TEMPLATE, DELETION_TEXTS[language].receipt);
