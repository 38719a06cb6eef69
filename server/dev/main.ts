import cors from 'cors';
import express, { type Express } from 'express';

import { readConfig, type ServerConfig } from '../src/config.js';
import type { ServerContext } from '../src/context.js';
import { createApp } from '../src/createApp.js';
import { exitWithError } from '../src/exitWithError.js';
import { startServer } from '../src/startServer.js';
import { createConsoleMailbox } from './createConsoleMailbox.js';
import { DEV_DATABASE_URL } from './databaseAdministration.js';
import { createDevRouter } from './devRoutes.js';

const PREFLIGHT_MAX_AGE_SECONDS = 600;

const DEV_SETTINGS = {
  DATABASE_URL: DEV_DATABASE_URL,
  // Required by readConfig, and unused because the console mailbox replaces SMTP.
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'wrenfield@localhost',
  LOG_LEVEL: 'warn',
};

const mailbox = createConsoleMailbox();

/** The production app, plus CORS for the browser preview and the routes that browser tests use. */
function createDevApp(context: ServerContext, config: ServerConfig): Express {
  return express()
    .use('/dev', createDevRouter(context, mailbox))
    .use(cors({ exposedHeaders: '*', maxAge: PREFLIGHT_MAX_AGE_SECONDS }))
    .use(createApp(context, config));
}

try {
  const config = readConfig({ ...DEV_SETTINGS, ...process.env });
  await startServer({ config, mailer: mailbox, createRequestListener: createDevApp });
} catch (error) {
  exitWithError(error);
}
