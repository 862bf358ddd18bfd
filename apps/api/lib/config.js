import { createSecretKey } from 'node:crypto';
import path from 'node:path';
import { z } from 'zod';
import { fromText } from '@teeward/rules/fields';
import { GATEWAY_TIMEOUT } from '@teeward/rules/money/limits';

const PASSWORD_COST = 12;

const needs = (what) => ({ error: `must be ${what}` });
const address = (pattern, example) => z.string(needs(`an address like ${example}`)).trim().regex(pattern);
const count = (fallback, min, max) => fromText(
  z.int(needs(`a whole number from ${min} to ${max}`)).min(min).max(max),
).default(fallback);

const settings = z.object({
  DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://user:password@host/teeward'),
  JWT_SECRET: z.string(needs('a random secret of at least 32 characters')).min(32),
  SMTP_URL: address(/^smtps?:\/\/./, 'smtps://user:password@host')
    .pipe(z.url(needs('a valid URL, with its password percent-encoded'))),
  MAIL_FROM: address(/.@./, 'Teeward <hello@example.com>'),
  PUBLIC_URL: address(/^https?:\/\/./, 'https://api.example.com'),
  HOST: z.string().optional(),
  PORT: count(3000, 0, 65535),
  DATABASE_POOL_SIZE: count(12, 2, 500),
  TRUSTED_PROXIES: count(0, 0, 10),
  RATE_LIMIT_FACTOR: fromText(z.number(needs('a number above 0')).positive()).default(1),
  CURRENCY: z.string().trim().toUpperCase()
    .pipe(z.enum(Intl.supportedValuesOf('currency'), needs('an ISO 4217 code like USD')))
    .default('USD'),
  PHOTO_DIR: z.string().default('.data/photos'),
  PAYMENT_GATEWAY: z.string().optional(),
  OPERATOR_NAME: z.string().default('Teeward'),
  SUPPORT_EMAIL: z.email(needs('an e-mail address')).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent'], needs('debug, info, warn, error or silent')).default('info'),
});

/** Checks the environment, and throws one error that names every setting at fault. */
export default function readConfig(env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { data, error } = settings.safeParse(given);
  if (error) throw new Error(error.issues.map((issue) => `${issue.path[0]} ${issue.message}.`).join('\n'));

  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    secretKey: createSecretKey(data.JWT_SECRET, 'utf8'),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: data.PUBLIC_URL.replace(/\/+$/, ''),
    host: data.HOST,
    port: data.PORT,
    trustedProxies: data.TRUSTED_PROXIES,
    rateLimitFactor: data.RATE_LIMIT_FACTOR,
    currency: data.CURRENCY,
    photoDir: path.resolve(data.PHOTO_DIR),
    gatewayModule: data.PAYMENT_GATEWAY,
    gatewayTimeout: GATEWAY_TIMEOUT,
    operatorName: data.OPERATOR_NAME,
    supportEmail: data.SUPPORT_EMAIL ?? /[^\s<]+@[^\s>]+/.exec(data.MAIL_FROM)[0],
    logLevel: data.LOG_LEVEL,
    passwordCost: PASSWORD_COST,
  };
}
