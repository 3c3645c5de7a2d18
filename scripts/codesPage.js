// Writes docs/codes.md from the app's English words, the refusals in the server's source and the commands.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import { i18n } from '../app/app/locales/index.js';
import { program } from '../server/cli/program.js';

export const CODES_PAGE = fileURLToPath(new URL('../docs/codes.md', import.meta.url));
const SERVER = new URL('../server/', import.meta.url);
const REFUSAL = /new Refusal\(\s*'(\w+)'(?:,\s*(['`])(.*?)\2)?/g;

/** The app has no sentence for what only a command or another program can meet, so the message stands in. */
const serverMessages = () => {
  const messages = {};
  const files = readdirSync(SERVER, { recursive: true }).filter((name) => /(?<!\.test)\.js$/.test(name));
  for (const name of files.sort()) {
    for (const [, code, , message] of readFileSync(new URL(name, SERVER), 'utf8').matchAll(REFUSAL)) {
      messages[code] ||= message ?? '';
    }
  }
  return messages;
};

const withoutBlanks = (sentence) => sentence.replace(/{{.*?}}|\${.*?}/g, '…').replaceAll('\\n', ' ');

const table = (sentences) => {
  const byCode = Object.entries(sentences)
    .filter(([key]) => !key.endsWith('_one'))
    .map(([key, sentence]) => [key.replace(/_other$/, ''), sentence]);
  const rows = byCode.map(
    ([code, sentence]) => `| \`${code}\` | ${withoutBlanks(sentence) || 'The message gives the cause'} |`,
  );
  return ['| Code | Says |', '| - | - |', ...rows.sort()].join('\n');
};

const commandLines = (command, path = []) =>
  command.commands.flatMap((child) => {
    const words = [...path, child.name()];
    if (child.commands.length > 0) return commandLines(child, words);
    const options = child.options.map(({ long }) => `\`${long}\``).join(', ');
    return `- **${words.join(' ')}**: ${child.description()}. ${options}`;
  });

export const codesPage = async () => {
  const { errors, flags, cards, erp } = i18n.getResourceBundle('en', 'translation');
  const others = Object.entries(serverMessages()).filter(([code]) => !(code in errors));
  const page = `# Refusals, flags and commands

\`npm run docs\` writes this page from the code, so don't edit it. "…" stands for a name or a figure.

## Flags

The server stored the record but doubts it. Managers see flags in the activity log, and programs at \`GET /flags\`.

${table(flags)}

## Refusals

The app or the server said no. A program gets the code in [an error](api.md#errors), and a person reads this sentence in
their language.

${table(errors)}

## Refusals that the app has no sentence for

Commands and other programs meet these. The message varies with the cause, and this is one example.

${table(Object.fromEntries(others))}

## Why a card was not charged

${table(cards.reasons)}

## Causes from an ERP

The Sync center gives one for each posting that the ERP refused, and for each record that a till can't use.

${table(erp.causes)}

## Commands and their options

\`warehouse-pos COMMAND --help\` explains each option and gives its default.

${commandLines(program).sort().join('\n')}
`;
  return format(page, { ...(await resolveConfig(CODES_PAGE)), filepath: CODES_PAGE });
};

if (process.argv[1] === fileURLToPath(import.meta.url)) writeFileSync(CODES_PAGE, await codesPage());
