import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRESQL_PORT = 5432;

/** Forwards loopback connections to `targetUrl`, and breaks them on demand. */
class TcpProxy {
  cutConnectionCount = 0;
  droppedReplyCount = 0;

  #target;
  #listener = createServer({ noDelay: true }, (socket) => this.#acceptConnection(socket));
  #sockets = new Set();
  #targetSockets = new Set();
  #isSilent = false;
  #pendingFault;

  constructor(targetUrl) {
    this.#target = new URL(targetUrl);
  }

  /** `targetUrl` with the proxy's host and port. */
  get url() {
    return Object.assign(new URL(this.#target), { host: `127.0.0.1:${this.port}` }).href;
  }

  /** Forwards new connections. One that went silent stays silent, as after a failover to another host. */
  async startForwarding() {
    this.#isSilent = false;
    if (!this.#listener.listening)
      await once(this.#listener.listen(this.port ?? 0, '127.0.0.1'), 'listening');
    this.port = this.#listener.address().port;
  }

  cutConnections() {
    for (const socket of this.#sockets) this.#cutConnection(socket);
  }

  refuseConnections() {
    this.#listener.close();
    this.cutConnections();
  }

  /** Keeps every connection open, and discards what it sends. */
  stopAnswering() {
    this.#isSilent = true;
    for (const targetSocket of this.#targetSockets) targetSocket.destroy();
  }

  /** Cuts the next connection that sends `text`, before the target receives it. */
  cutConnectionAt(text) {
    this.#pendingFault = { text, type: 'cut' };
  }

  /** Lets the target handle the next request that contains `text`, then cuts the connection in place of the reply. */
  dropReplyTo(text) {
    this.#pendingFault = { text, type: 'dropReply' };
  }

  cancelPendingFault() {
    this.#pendingFault = undefined;
  }

  #cutConnection(socket) {
    this.cutConnectionCount += 1;
    socket.destroy();
  }

  #takeFaultType(chunk) {
    const fault = this.#pendingFault;
    if (!fault || !chunk.includes(fault.text)) return undefined;
    this.#pendingFault = undefined;
    return fault.type;
  }

  #acceptConnection(socket) {
    this.#sockets.add(socket);
    socket.on('close', () => this.#sockets.delete(socket)).on('error', () => socket.destroy());
    if (this.#isSilent) socket.resume();
    else this.#forwardConnection(socket);
  }

  #forwardConnection(socket) {
    const { hostname, port } = this.#target;
    const targetSocket = connect({ host: hostname, port: port || DEFAULT_POSTGRESQL_PORT, noDelay: true });
    this.#targetSockets.add(targetSocket);
    let faultType;

    socket.on('data', (chunk) => {
      faultType ??= this.#takeFaultType(chunk);
      if (faultType === 'cut') this.#cutConnection(socket);
      else if (targetSocket.writable) targetSocket.write(chunk);
    });
    targetSocket.on('data', (chunk) => {
      if (faultType === 'dropReply') {
        this.droppedReplyCount += 1;
        socket.destroy();
      } else {
        socket.write(chunk);
      }
    });
    socket.on('close', () => targetSocket.destroy());
    targetSocket.on('end', () => socket.end()).on('error', () => socket.destroy());
    targetSocket.on('close', () => this.#targetSockets.delete(targetSocket));
  }
}

/** Starts a proxy until the test ends. */
export async function startProxy(targetUrl) {
  const proxy = new TcpProxy(targetUrl);
  await proxy.startForwarding();
  onTestFinished(() => proxy.refuseConnections());
  return proxy;
}
