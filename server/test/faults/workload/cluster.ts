import { databaseUrl } from '../../testDatabase.js';
import { sendRequest } from '../support/sendRequest.js';
import { startServer } from '../support/serverProcess.js';
import { startProxy } from '../support/tcpProxy.js';
import { waitUntil } from '../support/waitUntil.js';

/** Two server processes on one database, each between a proxy for its callers and a proxy for PostgreSQL. */
export class Cluster {
  #settings;
  #allInstances = [];
  #liveInstances = [];
  #lastRestart = Promise.resolve();
  #requestCount = 0;

  constructor(settings) {
    this.#settings = settings;
  }

  async startInstances() {
    await Promise.all([this.#startInstance(), this.#startInstance()]);
  }

  getInstance(index) {
    return this.#liveInstances[index % this.#liveInstances.length];
  }

  /** Kills a process and starts its replacement. Restarts run in sequence, so one process is always alive. */
  restartInstance(index) {
    this.#lastRestart = this.#lastRestart.then(async () => {
      const instance = this.getInstance(index);
      this.#liveInstances = this.#liveInstances.filter((liveInstance) => liveInstance !== instance);
      await instance.server.killProcess();
      await this.#startInstance();
    });
    return this.#lastRestart;
  }

  /** Repeats `request`, on each instance in turn, while it gets a 503 or no response. */
  sendUntilAnswered(request) {
    return waitUntil(async () => {
      this.#requestCount += 1;
      const { server, httpProxy } = this.getInstance(this.#requestCount);
      const response = await sendRequest(httpProxy, request).catch(() => server.assertNotCrashed());
      return response?.status !== 503 && response;
    });
  }

  cancelPendingFaults() {
    for (const { databaseProxy, httpProxy } of this.#liveInstances) {
      databaseProxy.cancelPendingFault();
      httpProxy.cancelPendingFault();
    }
  }

  countFaults() {
    const sumCounts = (getCount) => this.#allInstances.reduce((sum, instance) => sum + getCount(instance), 0);
    return {
      killedProcesses: this.#allInstances.length - this.#liveInstances.length,
      cutConnections: sumCounts(({ databaseProxy }) => databaseProxy.cutConnectionCount),
      droppedCommitReplies: sumCounts(({ databaseProxy }) => databaseProxy.droppedReplyCount),
      droppedHttpReplies: sumCounts(({ httpProxy }) => httpProxy.droppedReplyCount),
    };
  }

  async #startInstance() {
    const databaseProxy = await startProxy(databaseUrl);
    const server = await startServer({ ...this.#settings, DATABASE_URL: databaseProxy.url });
    const instance = { server, databaseProxy, httpProxy: await startProxy(server.url) };
    this.#allInstances.push(instance);
    this.#liveInstances.push(instance);
  }
}
