#!/usr/bin/env node
// The group-attendance-check command.
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';
import { SetupError } from './errors.js';
import { readSettings } from './settings.js';

const { name: program, version } = createRequire(import.meta.url)('../package.json');

const HELP = `Usage: ${program} [command]

Commands:
  serve                               Serve the API, the web version and the check-in page (the default)
  plan <email> trial|free|standard    Set an account's plan; "free" ends its trial now
  backup <file>                       Copy the SQLite database, also while the server runs

Options:
  -h, --help       Show this text
  -v, --version    Show the version

Settings, as environment variables:
  PORT, HOST             Where to listen (port 3000 on every interface)
  PUBLIC_URL             The start of every QR link (this machine's address on its network)
  DATA_DIR               The folder of the SQLite file (your user's data folder)
  DATABASE_URL           PostgreSQL in place of SQLite
  SMTP_URL, MAIL_FROM    The mail server and the sender (sign-in codes are printed on the console)
  TRUST_PROXY            Proxies whose X-Forwarded-For is believed (none)
  STORE                  "local" for test purchases (the real stores, set by APPLE_* and GOOGLE_*)`;

// The arguments of each. A command is loaded only when it is run, which keeps the others quick.
const COMMANDS = new Map([
  ['serve', []],
  ['plan', ['<email>', 'trial|free|standard']],
  ['backup', ['<file>']],
]);

const OPTIONS = { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } };

async function main() {
  const { values, positionals, tokens } = parseArgs({ options: OPTIONS, strict: false, tokens: true });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  const [command = 'serve', ...given] = positionals;
  const option = tokens.find(({ kind }) => kind === 'option');
  const wanted = COMMANDS.get(command);
  if (option) throw new SetupError(`There is no option ${option.rawName}. See "${program} --help".`);
  if (!wanted) throw new SetupError(`There is no command "${command}". See "${program} --help".`);
  if (given.length !== wanted.length) throw new SetupError(`Usage: ${[program, command, ...wanted].join(' ')}`);

  const settings = readSettings(process.env);
  const { [command]: run } = await import(`./commands/${command}.js`);
  return run(settings, ...given);
}

await main().catch((error) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
