import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer.js';

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport(smtpUrl, { from: fromAddress });
  return {
    async sendMail(message): Promise<void> {
      await transport.sendMail(message);
    },
  };
}
