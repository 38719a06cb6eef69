import { expect, it } from 'vitest';

import { readConfig } from './config.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/wrenfield',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Wrenfield <service@example.com>',
};

it('names every missing setting in one message', () => {
  expect(() => readConfig({})).toThrow('DATABASE_URL is not set; SMTP_URL is not set; MAIL_FROM is not set');
});

it('treats an empty setting as missing', () => {
  expect(() => readConfig({ ...REQUIRED_SETTINGS, MAIL_FROM: '' })).toThrow('MAIL_FROM is not set');
});

it('omits the value of a malformed URL from the message', () => {
  expect(() => readConfig({ ...REQUIRED_SETTINGS, DATABASE_URL: 'secret' })).toThrow(
    new Error('DATABASE_URL is not a valid URL'),
  );
});

it('trusts no proxy by default', () => {
  expect(readConfig(REQUIRED_SETTINGS).trustProxy).toBe(0);
});

it('reads a numeric TRUST_PROXY as a proxy count', () => {
  expect(readConfig({ ...REQUIRED_SETTINGS, TRUST_PROXY: '2' }).trustProxy).toBe(2);
});

it('refuses to trust every proxy', () => {
  expect(() => readConfig({ ...REQUIRED_SETTINGS, TRUST_PROXY: 'true' })).toThrow('TRUST_PROXY is invalid');
});

it('refuses a host name in TRUST_PROXY', () => {
  expect(() => readConfig({ ...REQUIRED_SETTINGS, TRUST_PROXY: '10.0.0.0/8, proxy' })).toThrow(
    'TRUST_PROXY is invalid',
  );
});

it('refuses a pool whose only connection the job worker would hold', () => {
  expect(() => readConfig({ ...REQUIRED_SETTINGS, DATABASE_POOL_SIZE: '1' })).toThrow(
    'DATABASE_POOL_SIZE is invalid',
  );
});
