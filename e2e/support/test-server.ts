import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import sharp from 'sharp';
import waitOn from 'wait-on';

import { getDatabaseUrl, runSql } from '../../scripts/database';
import { getServerBinaryPath } from '../../scripts/server-binaries';
import { APP_URL, PUBLIC_API_URL } from './addresses';

/** Places that get a plain generated picture as their photo, so that tests need no download. */
const PHOTO_FILES = ['bayon.webp', 'ta-prohm.webp', 'san-vitale-ravenna.webp'];

async function stopProcess(child: ChildProcess) {
  if (child.kill('SIGKILL')) await once(child, 'exit');
}

/** The dev binary with its own port, database and copy of content/. */
export class TestServer {
  readonly databaseName = `vikha_e2e_${randomUUID().replaceAll('-', '')}`;
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'vikha-e2e-'));
  private readonly contentDirectory = path.join(this.directory, 'content');
  private imageDirectory = path.join(this.directory, 'images');
  private port = 0;
  private child!: ChildProcess;

  get url() {
    return `http://127.0.0.1:${this.port}`;
  }

  /** `imageDirectory` replaces the generated photos. */
  async start(imageDirectory?: string) {
    if (imageDirectory) this.imageDirectory = imageDirectory;
    else await this.generatePhotos();
    this.copyContent();
    this.port = await getPort({ host: '127.0.0.1' });
    this.child = await this.spawnInstance(this.port);
  }

  async restart() {
    await stopProcess(this.child);
    this.child = await this.spawnInstance(this.port);
  }

  /** Publishes content/ as changed by `editContent`. A second instance does it, so this one reloads while running. */
  async publishContent(editContent?: (contentDirectory: string) => void) {
    this.copyContent();
    editContent?.(this.contentDirectory);
    await stopProcess(await this.spawnInstance(await getPort({ host: '127.0.0.1' })));
  }

  async stop() {
    await stopProcess(this.child);
    await runSql('postgres', `DROP DATABASE ${this.databaseName} WITH (FORCE)`);
    rmSync(this.directory, { recursive: true });
  }

  /** Calls the API directly and returns the reply's JSON. Throws unless the status is 2xx. */
  async callApi(method: string, route: string, { sessionToken, body }: { sessionToken?: string; body?: unknown } = {}) {
    const response = await fetch(this.url + route, {
      method,
      headers: { 'Content-Type': 'application/json', ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }) },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${route} answered ${response.status}: ${await response.text()}`);
    return response.status === 204 ? null : response.json();
  }

  /** Creates a new account, filled as `persona` describes, and returns its session. */
  createSession(persona?: 'traveller' | 'subscriber' | 'lapsed') {
    return this.callApi('POST', '/dev/sessions', { body: { email: createEmailAddress(), persona } });
  }

  private copyContent() {
    rmSync(this.contentDirectory, { recursive: true, force: true });
    cpSync('content', this.contentDirectory, {
      recursive: true,
      filter: (source) => path.basename(source) !== 'images',
    });
  }

  private async generatePhotos() {
    mkdirSync(this.imageDirectory);
    const create = { width: 900, height: 600, channels: 3, background: '#7A8F6A' } as const;
    for (const fileName of PHOTO_FILES) await sharp({ create }).toFile(path.join(this.imageDirectory, fileName));
  }

  private async spawnInstance(port: number) {
    const flags = {
      '--port': String(port),
      '--public-url': PUBLIC_API_URL,
      '--app-url': APP_URL,
      '--content-directory': this.contentDirectory,
      '--data-directory': path.join(this.directory, 'data'),
    };
    const env = {
      DATABASE_URL: getDatabaseUrl(this.databaseName),
      CONTENT_IMAGE_DIR: this.imageDirectory,
      RUST_LOG: 'error',
    };
    const child = spawn(getServerBinaryPath('vikha-dev'), Object.entries(flags).flat(), {
      env: { ...process.env, ...env },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    const readiness = waitOn({
      resources: [`http-get://127.0.0.1:${port}/health`],
      interval: 100,
      window: 0,
      timeout: 240_000,
    });
    await Promise.race([readiness, once(child, 'exit')]);
    if (child.exitCode !== null) throw new Error(`vikha-dev exited with code ${child.exitCode} before it was ready`);
    return child;
  }
}

export function createEmailAddress() {
  return `traveller-${randomUUID().slice(0, 8)}@example.com`;
}
