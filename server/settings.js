// The server's settings, read from the environment and checked before anything starts.
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { SetupError } from './errors.js';

const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const address = (protocol) => z.url({ protocol, hostname: /./ });
const isOrigin = (url) => URL.canParse(url) && new URL(url).href.replace(/\/+$/, '') === new URL(url).origin;
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(PROXY_RANGES)]);

// Each variable's rule, and how to finish the sentence "It must be…".
const VARIABLES = {
  PORT: [z.string().regex(/^\d+$/).transform(Number).pipe(z.number().max(65535)), 'a number from 0 to 65535'],
  HOST: [z.string().refine((host) => isIP(host) || /^[a-z][\w.-]*$/i.test(host)), 'an address such as 127.0.0.1'],
  PUBLIC_URL: [
    address(/^https?$/)
      .refine(isOrigin)
      .transform((url) => new URL(url).origin),
    'an address with no path, such as https://attendance.example.org',
  ],
  DATA_DIR: [z.string(), 'a folder'],
  WEB_DIR: [z.string(), 'a folder'],
  DATABASE_URL: [z.string().regex(/^postgres(ql)?:\/\//), 'an address such as postgres://user:password@host/database'],
  SMTP_URL: [address(/^smtps?$/), 'an address such as smtps://user:password@mail.example.org'],
  MAIL_FROM: [z.string().regex(/^[^\r\n]*\S@\S[^\r\n]*$/), 'an email address'],
  TRUST_PROXY: [
    z
      .string()
      .transform((list) => list.split(/[\s,]+/).filter(Boolean))
      .pipe(z.array(proxy.refine((range) => !range.endsWith('/0')))),
    'addresses or ranges with commas between them, such as 127.0.0.1,10.0.0.0/8',
  ],
  STORE: [z.string().toLowerCase().pipe(z.literal('local')), '"local", or left unset for the real stores'],
};

export function readSettings(env) {
  function read(name) {
    const [rule, expected] = VARIABLES[name];
    const { success, data } = rule.optional().safeParse(env[name]?.trim() || undefined);
    if (!success) throw new SetupError(`${name} must be ${expected}.`);
    return data;
  }

  return {
    port: read('PORT') ?? 3000,
    host: read('HOST'),
    publicUrl: read('PUBLIC_URL'),
    databaseFile: resolve(
      read('DATA_DIR') ?? envPaths('group-attendance-check', { suffix: '' }).data,
      'attendance.sqlite',
    ),
    databaseUrl: read('DATABASE_URL'),
    webDir: resolve(read('WEB_DIR') ?? resolve(import.meta.dirname, '../dist/web')),
    smtpUrl: read('SMTP_URL'),
    mailFrom: read('MAIL_FROM'),
    trustProxy: read('TRUST_PROXY') ?? false,
    store: read('STORE') ?? null,
    // Each store reads its own variables.
    env,
  };
}
