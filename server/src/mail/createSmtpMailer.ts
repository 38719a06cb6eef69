import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer.js';

/** With nodemailer's defaults, a mail server that stops answering occupies a job worker for 10 minutes. */
const DEFAULT_TIMEOUTS_MS = {
  dnsTimeout: 10_000,
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 20_000,
};

/** nodemailer reads its options from the query string, so a value in `smtpUrl` overrides the default. */
function addDefaultTimeouts(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  for (const [name, timeoutMs] of Object.entries(DEFAULT_TIMEOUTS_MS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(timeoutMs));
  }
  return url.href;
}

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport(addDefaultTimeouts(smtpUrl), {
    from: fromAddress,
    // Suppresses automatic replies, which can quote the temporary credential.
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
  return {
    async sendMail(message): Promise<void> {
      await transport.sendMail(message);
    },
  };
}
