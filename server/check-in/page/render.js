// Draws a view as one document, and gives the headers that let only its own style and scripts run.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { Eta } from 'eta';
import { PALETTES } from '../../../constants/palette.js';

// A browser hashes inline text with its line ends as \n, whatever the checkout has.
const browserFile = (name) =>
  readFileSync(join(import.meta.dirname, 'browser', name), 'utf8').replace(/\r?\n\s*/g, '\n');

const colours = (palette) =>
  `:root{${Object.entries(palette)
    .map(([name, colour]) => `--${name}:${colour}`)
    .join(';')}}`;

const style = [
  colours(PALETTES.light),
  `@media (prefers-color-scheme: dark){${colours(PALETTES.dark)}}`,
  ...['base.css', 'form.css', 'verdict.css'].map(browserFile),
].join('');

const scripts = ['send.js', 'suggest.js'].map(browserFile);

const allowed = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'referrer-policy': 'no-referrer',
  'content-security-policy': [
    "default-src 'none'",
    `style-src ${allowed(style)}`,
    `script-src ${scripts.map(allowed).join(' ')}`,
    'img-src data:',
    "connect-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
};

const eta = new Eta({ rmWhitespace: true });
const views = join(import.meta.dirname, 'views');
for (const file of readdirSync(views)) {
  eta.loadTemplate(`@${parse(file).name}`, readFileSync(join(views, file), 'utf8'));
}

// A page that asks for its next view has the style and scripts already.
export const renderPage = (content, { minimal }) =>
  eta.render('@layout', { style: minimal ? '' : style, scripts: minimal ? [] : scripts, ...content });
