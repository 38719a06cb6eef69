import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/**
 * Starts a mail server on loopback until the test ends. Its `behavior` decides what it does with each message:
 * `accept`, `defer`, `reject`, `hang` or `disconnect`.
 */
export async function startSmtpListener(behavior = 'accept') {
  const listener = { behavior, messages: [], attemptCount: 0 };
  const sockets = new Set();
  const closeConnections = () => sockets.forEach((socket) => socket.destroy());

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, reply) {
      const message = await simpleParser(stream);
      const actionByBehavior = {
        accept() {
          listener.messages.push(message);
          reply();
        },
        defer: () => reply(Object.assign(new Error('try again later'), { responseCode: 451 })),
        reject: () => reply(Object.assign(new Error('relaying denied'), { responseCode: 550 })),
        hang() {},
        disconnect: closeConnections,
      };
      listener.attemptCount += 1;
      actionByBehavior[listener.behavior]();
    },
  });
  // A killed sender resets its connection, which is an 'error' event here.
  server.on('error', () => {});
  server.server.on('connection', (socket) => sockets.add(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    closeConnections();
    server.close();
  });

  return Object.assign(listener, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    closeConnections,
  });
}
