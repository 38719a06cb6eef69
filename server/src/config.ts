import { cleanEnv, EnvError, makeValidator, str, url, type ReporterOptions } from 'envalid';
import ipaddr from 'ipaddr.js';

export interface HttpSettings {
  authRateLimitPerMinute: number;
  /** The number of reverse proxies in front of the server, or a comma-separated list of their addresses. */
  trustProxy: number | string;
}

export interface ServerConfig extends HttpSettings {
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  mailFrom: string;
  port: number;
  logLevel: string;
}

function parseInteger(text: string, min: number, max: number): number {
  const value = Number(text);
  if (!/^\d+$/.test(text) || value < min || value > max) {
    throw new EnvError(`expected an integer from ${min} to ${max}, received "${text}"`);
  }
  return value;
}

/** 0 lets the operating system choose a free port. */
const port = makeValidator<number>((text) => parseInteger(text, 0, 65_535));
/** The job worker keeps one connection for LISTEN, so a pool of 1 could serve no request. */
const poolSize = makeValidator<number>((text) => parseInteger(text, 2, 1_000));
const rateLimit = makeValidator<number>((text) => parseInteger(text, 1, 1_000_000_000));

function isProxyAddress(text: string): boolean {
  return ipaddr.isValid(text.replace(/\/\d{1,3}$/, ''));
}

const trustProxy = makeValidator<number | string>((text) => {
  if (/^\d+$/.test(text)) return Number(text);
  // This also refuses "true": trusting every proxy would let a caller choose its address and bypass the rate limit.
  if (!text.split(',').every((entry) => isProxyAddress(entry.trim()))) {
    throw new EnvError(`expected a proxy count or a list of proxy addresses, received "${text}"`);
  }
  return text;
});

function describeInvalidSetting(name: string, error: Error): string {
  if (!(error instanceof EnvError)) return `${name} is not set`;
  // A URL can contain a password, so its value stays out of the message.
  return name.endsWith('_URL') ? `${name} is not a valid URL` : `${name} is invalid: ${error.message}`;
}

function assertSettingsValid({ errors }: ReporterOptions<Record<string, unknown>>): void {
  const descriptions = Object.entries(errors).flatMap(([name, error]) =>
    error ? [describeInvalidSetting(name, error)] : [],
  );
  if (descriptions.length > 0) throw new Error(descriptions.join('; '));
}

function omitEmptySettings(environment: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return cleanEnv(environment, { DATABASE_URL: url() }, { reporter: assertSettingsValid }).DATABASE_URL;
}

export function readConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const settings = cleanEnv(
    omitEmptySettings(environment),
    {
      DATABASE_URL: url(),
      DATABASE_POOL_SIZE: poolSize({ default: 10 }),
      SMTP_URL: url(),
      MAIL_FROM: str(),
      PORT: port({ default: 3000 }),
      AUTH_RATE_LIMIT_PER_MINUTE: rateLimit({ default: 30 }),
      TRUST_PROXY: trustProxy<number | string>({ default: 0 }),
      LOG_LEVEL: str({ choices: ['debug', 'info', 'warn', 'error', 'silent'], default: 'info' }),
    },
    { reporter: assertSettingsValid },
  );
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    port: settings.PORT,
    authRateLimitPerMinute: settings.AUTH_RATE_LIMIT_PER_MINUTE,
    trustProxy: settings.TRUST_PROXY,
    logLevel: settings.LOG_LEVEL,
  };
}
