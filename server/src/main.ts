import { readConfig } from './config.js';
import { exitWithError } from './exitWithError.js';
import { createSmtpMailer } from './mail/createSmtpMailer.js';
import { startServer } from './startServer.js';

try {
  const config = readConfig(process.env);
  await startServer({ config, mailer: createSmtpMailer(config.smtpUrl, config.mailFrom) });
} catch (error) {
  exitWithError(error);
}
