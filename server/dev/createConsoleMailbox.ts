import type { Mailer, MailMessage } from '../src/mail/mailer.js';

export interface Mailbox extends Mailer {
  listMessages(recipient: string): MailMessage[];
}

/** A stand-in for SMTP that prints each message and keeps it in memory. */
export function createConsoleMailbox(): Mailbox {
  const messages: MailMessage[] = [];
  return {
    sendMail(message): Promise<void> {
      messages.push(message);
      console.log(`\n─── E-mail to ${message.to}: ${message.subject} ───\n${message.text}\n───\n`);
      return Promise.resolve();
    },
    listMessages: (recipient) => messages.filter(({ to }) => to === recipient),
  };
}
