import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { i18n, LANGUAGES } from '../app/app/locales/index.js';
import { CODES_PAGE, codesPage } from '../scripts/codesPage.js';

const ROOT = new URL('../', import.meta.url);
const read = (url) => readFileSync(url, 'utf8');
const pagesIn = (folder) =>
  readdirSync(new URL(folder, ROOT), { recursive: true })
    .filter((name) => name.endsWith('.md'))
    .map((name) => folder + name);
const found = (page, pattern) =>
  [...read(new URL(page, ROOT)).matchAll(pattern)].map(([, capture]) => capture);

test('the page of refusals and flags is what `npm run docs` writes', async () => {
  assert.ok(read(CODES_PAGE) === (await codesPage()), 'docs/codes.md is stale. Run: npm run docs');
});

test('every link of the manual leads to a file, and to a heading of it', () => {
  const anchorOf = (heading) =>
    `#${heading
      .toLowerCase()
      .replace(/[^\p{L}\d -]/gu, '')
      .replaceAll(' ', '-')}`;
  const leadsSomewhere = (url) =>
    existsSync(url) &&
    (!url.hash ||
      found(url, /^#+ (.*)/gm)
        .map(anchorOf)
        .includes(decodeURIComponent(url.hash)));
  const broken = ['README.md', 'CHANGELOG.md', ...pagesIn('docs/')].flatMap((page) =>
    found(page, /\]\((?!https:)(.*?)\)/g)
      .filter((link) => !leadsSomewhere(new URL(link, new URL(page, ROOT))))
      .map((link) => `${page}: ${link}`),
  );
  assert.deepEqual(broken, []);
});

for (const language of LANGUAGES) {
  test(`what the staff guides in ${language} put in bold is a text of the app`, () => {
    const plain = (text) => text.replace(/{{.*?}}/g, '').replace(/\s+/g, ' ');
    const textsOf = (tree) => (typeof tree === 'string' ? plain(tree) : Object.values(tree).flatMap(textsOf));
    const texts = new Set(textsOf(i18n.getResourceBundle(language, 'translation')));
    const named = pagesIn(`docs/staff/${language}/`).flatMap((page) => found(page, /\*\*([^*]+)\*\*/g));
    assert.ok(named.length > 0);
    assert.deepEqual(
      named.filter((name) => !texts.has(plain(name))),
      [],
    );
  });
}
