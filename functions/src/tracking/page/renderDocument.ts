import {createHash} from 'node:crypto';
import type {Trip} from '@domain/documents/trip';
import {html, SafeMarkup} from './markup';
import {PAGE_STYLES} from './pageStyles';

const REFRESH_INTERVAL_MS = 5000;
const REFRESH_TIMEOUT_MS = 20_000;
const NO_SCRIPT_REFRESH_SECONDS = 30;

// ES5 and XMLHttpRequest, for the browsers of old phones. A hidden page makes no requests.
const REFRESH_SCRIPT = `
function scheduleRefresh() {
  setTimeout(refreshContent, ${REFRESH_INTERVAL_MS});
}
function refreshContent() {
  var main = document.querySelector('main');
  var version = main.getAttribute('data-version');
  if (!version) return;
  if (document.hidden) return scheduleRefresh();
  var request = new XMLHttpRequest();
  request.open('GET', location.search + '&version=' + version);
  request.timeout = ${REFRESH_TIMEOUT_MS};
  request.onloadend = function () {
    var hasContent = request.responseText.indexOf('<main') === 0;
    document.getElementById('offline').hidden = hasContent || request.status === 204;
    if (hasContent) {
      main.outerHTML = request.responseText;
      var headline = document.querySelector('h1').textContent;
      var status = document.getElementById('status');
      if (status.textContent !== headline) status.textContent = headline;
    }
    scheduleRefresh();
  };
  request.send();
}
scheduleRefresh();
`;

const ICON_PATHS = {
  delivery: 'M12 3l8 4.5v9L12 21l-8-4.5v-9zM4 7.5l8 4.5 8-4.5M12 12v9M8 5.3l8 4.4',
  ride: 'M4 12l2-6h12l2 6v7h-3v-2H7v2H4zM4 12h16M7.5 14.5h.1M16.4 14.5h.1',
  pin: 'M12 21s7-6.5 7-11.5a7 7 0 0 0-14 0C5 14.5 12 21 12 21zM12 7.5a2 2 0 1 0 .1 0',
  key: 'M7 8a4 4 0 1 0 .1 0M11 12h10v3M17 12v3',
  clock: 'M12 3a9 9 0 1 0 .1 0M12 7v5l3 2',
};

const ICON_SYMBOLS = Object.entries(ICON_PATHS).map(
  ([id, path]) => html`<symbol id="${id}" viewBox="0 0 24 24"><path d="${path}" /></symbol>`,
);

const BRAND_MARK = html`<svg viewBox="0 0 48 48" width="32" height="32" aria-hidden="true">
  <rect width="48" height="48" rx="13" fill="#15803D" />
  <path
    d="M24 7c-7.4 0-13 5.6-13 12.8C11 29 24 42 24 42s13-13 13-22.2C37 12.6 31.4 7 24 7z"
    fill="#fff" />
  <path
    d="M21.5 14.5 27.5 20l-6 5.5"
    fill="none"
    stroke="#15803D"
    stroke-width="3.4"
    stroke-linecap="round"
    stroke-linejoin="round" />
</svg>`;

// The policy allows these two by hash, so a formatter must not add whitespace inside them.
const STYLE_ELEMENT = new SafeMarkup(`<style>${PAGE_STYLES}</style>`);
const SCRIPT_ELEMENT = new SafeMarkup(`<script>${REFRESH_SCRIPT}</script>`);

function hashSource(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src ${hashSource(REFRESH_SCRIPT)}`,
  `style-src ${hashSource(PAGE_STYLES)}`,
  "connect-src 'self'",
  'img-src data:',
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** The whole page around `content`. `trip` is null for a link that does not work. */
export function renderDocument(
  content: SafeMarkup,
  trip: Pick<Trip, 'kind' | 'isActive'> | null,
): SafeMarkup {
  const title = `Follow this ${trip?.kind ?? 'trip'} · Oyenko`;
  const isActive = trip?.isActive ?? false;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="Live progress. No app or sign-in needed." />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${isActive && html`<noscript><meta http-equiv="refresh" content="${NO_SCRIPT_REFRESH_SECONDS}" /></noscript>`}
        ${STYLE_ELEMENT}
      </head>
      <body>
        <svg class="unseen" aria-hidden="true">${ICON_SYMBOLS}</svg>
        <header>${BRAND_MARK}<b>Oyenko</b>${isActive && html`<a href="">Refresh</a>`}</header>
        <p id="offline" role="alert" hidden>Can’t update right now. Showing the last update.</p>
        <p id="status" role="status" class="unseen"></p>
        ${content}
        <footer>Oyenko never asks for money or a PIN on this page.</footer>
        ${SCRIPT_ELEMENT}
      </body>
    </html>`;
}
