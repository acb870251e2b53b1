import { mock } from 'node:test';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import type { SyncPage } from '../../src/lib/types';
import { FILE_TRANSFER_TIMEOUT_MS } from '../../src/services/api/create-api-client';
import { createEmailAddress } from '../support/test-server';
import { Device, ProcessKilledError } from './device';
import { NETWORK_FAULTS, sendRequest, type Exchange } from './network';
import { SeededRandom } from './random';
import { SimulatedUser } from './user';

const STEP_COUNT = 250;
/** More exchanges than this without a timer firing mean a hot loop. */
const MAX_DRAINED_EXCHANGES = 500;
const STEP_WEIGHTS = {
  advanceExchange: 120,
  performUserAction: 36,
  injectFault: 14,
  advanceClock: 12,
  requestSync: 10,
  scheduleKill: 3,
  restartApp: 2,
  signOut: 1,
  revokeSession: 1,
};

/**
 * Two devices of one new account. The seed decides every step, including when each request reaches the server and each
 * reply its device. Timers and backoff jitter are mocked, so a seed always repeats the same run.
 */
export class Simulation {
  readonly devices: Device[];
  readonly user: SimulatedUser;
  readonly trace: string[] = [];
  private readonly random: SeededRandom;
  private readonly email = createEmailAddress();
  private readonly exchanges = new Set<Exchange>();

  constructor(
    private readonly baseUrl: string,
    photo: Blob,
    seed: number,
  ) {
    this.random = new SeededRandom(seed);
    this.user = new SimulatedUser(this.random);
    this.devices = ['phone', 'tablet'].map((name) => this.createDevice(name, photo));
  }

  /** Runs the random steps, lets both devices sync without faults, and returns all rows of the server. */
  async runSteps(): Promise<SyncPage> {
    mock.timers.enable({ apis: ['setTimeout'] });
    mock.method(Math, 'random', () => this.random.drawNumber());
    try {
      for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
        await this.runStep().catch((error: unknown) => {
          if (!(error instanceof ProcessKilledError)) throw error;
        });
        await flushMicrotasks();
      }
      await this.settleDevices();
      return await (await this.callApi('GET', '/sync', this.devices[0])).json();
    } finally {
      this.devices.forEach((device) => device.killApp());
      mock.reset();
    }
  }

  private createDevice(name: string, photo: Blob): Device {
    const fetch = (request: Request, { signal }: { signal: AbortSignal }) =>
      new Promise<Response>((resolve, reject) => {
        const label = `${name} ${request.method} ${request.url.replace(this.baseUrl, '')}`;
        const { engine } = device;
        const isAbandoned = () => signal.aborted || !device.isRunning || device.engine !== engine;
        this.exchanges.add({ label, request, isAbandoned, resolve, reject });
      });
    const device = new Device(name, { baseUrl: this.baseUrl, fetch, createId: () => this.random.drawUuid(), photo });
    return device;
  }

  private async runStep(): Promise<void> {
    const device = this.random.pickItem(this.devices);
    const exchange = this.random.pickItem([...this.exchanges]);
    const step = this.random.pickWeighted(STEP_WEIGHTS);

    if (step === 'advanceExchange') return exchange && this.advanceExchange(exchange);
    if (step === 'injectFault') return exchange && this.injectFault(exchange);
    if (step === 'advanceClock') return this.advanceClock(this.random.pickItem([1000, 5000, 5000, 20_000, 150_000]));
    if (!device.isRunning) return this.launchApp(device);
    if (step === 'restartApp') return this.launchApp(device);

    this.trace.push(`${device.name} ${step === 'performUserAction' ? this.user.performAction(device) : step}`);
    if (step === 'requestSync') void device.engine.requestSync();
    if (step === 'scheduleKill') device.scheduleKill(this.random.drawInteger(6));
    if (step === 'signOut') device.endSession('signedOut');
    if (step === 'revokeSession') await this.callApi('POST', '/auth/sign-out', device);
  }

  /** Delivers the request to the server, even long after its sender gave up, or else the reply to the device. */
  private async advanceExchange(exchange: Exchange): Promise<void> {
    const { label, request, response } = exchange;
    if (response) {
      this.trace.push(`${label}: reply delivered`);
      this.exchanges.delete(exchange);
      exchange.resolve(response);
    } else {
      exchange.response = await sendRequest(request);
      this.trace.push(`${label}: handled with status ${exchange.response.status}`);
    }
  }

  private injectFault(exchange: Exchange): void {
    const fault = this.random.drawBoolean(0.3) ? 'connectionLoss' : this.random.pickItem(Object.keys(NETWORK_FAULTS));
    this.trace.push(`${exchange.label}: ${fault}`);
    this.exchanges.delete(exchange);
    NETWORK_FAULTS[fault](exchange);
  }

  private async advanceClock(durationMs: number): Promise<void> {
    this.trace.push(`clock advances by ${durationMs} ms`);
    mock.timers.tick(durationMs);
    await flushMicrotasks();
  }

  private async launchApp(device: Device): Promise<void> {
    this.trace.push(`${device.name} launches`);
    device.sessionToken ??= await this.createSessionToken();
    device.launchApp();
  }

  private async drainExchanges(): Promise<void> {
    await flushMicrotasks();
    for (let count = 0; this.exchanges.size > 0; count += 1) {
      if (count > MAX_DRAINED_EXCHANGES) throw new Error(`The devices still send requests after ${count} deliveries`);
      await this.advanceExchange([...this.exchanges][0]);
      await flushMicrotasks();
    }
  }

  private async settleDevices(): Promise<void> {
    this.trace.push('faults end');
    for (const device of this.devices) {
      device.scheduleKill(Infinity);
      device.sessionToken = await this.createSessionToken();
      if (!device.isRunning) await this.launchApp(device);
    }
    // Only timeouts and backoff may empty the queues, so that a device that has stopped retrying fails the run.
    for (let round = 0; round < 4; round += 1) {
      await this.drainExchanges();
      await this.advanceClock(FILE_TRANSFER_TIMEOUT_MS);
    }
    for (const device of this.devices) {
      const { length } = device.getState().operations;
      if (length > 0) throw new Error(`The ${device.name} has stopped retrying ${length} operations`);
      void device.engine.requestSync();
    }
    await this.drainExchanges();
  }

  private async createSessionToken(): Promise<string> {
    const headers = { 'Content-Type': 'application/json' };
    const body = JSON.stringify({ email: this.email });
    const response = await sendRequest(new Request(`${this.baseUrl}/dev/sessions`, { method: 'POST', headers, body }));
    return (await response.json()).sessionToken;
  }

  private callApi(method: string, route: string, { sessionToken }: Device): Promise<Response> {
    const headers = { Authorization: `Bearer ${sessionToken}` };
    return sendRequest(new Request(this.baseUrl + route, { method, headers }));
  }
}
