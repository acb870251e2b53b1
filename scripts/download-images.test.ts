import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test, type TestContext } from 'node:test';
import { stringify } from 'yaml';

const SCRIPT_PATH = path.join(__dirname, 'download-images.ts');
const FIVE_FILES = ['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg', 'e.jpg'];

const sendImage: RequestListener = (request, response) => {
  response.writeHead(200, { 'Content-Type': 'image/jpeg' }).end(`bytes of ${request.url}`);
};

/** Starts a local server, and writes a content file whose images are downloaded from it. */
async function createFixture(context: TestContext, files: string[], handleRequest = sendImage) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    handleRequest(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const directory = await mkdtemp(path.join(tmpdir(), 'vikha-images-'));
  context.after(async () => {
    server.close();
    await rm(directory, { recursive: true });
  });

  const { port } = server.address() as AddressInfo;
  const places = files.map((file) => ({
    images: [{ file, downloadUrl: `http://127.0.0.1:${port}/${file}` }],
  }));
  await writeFile(path.join(directory, 'collection.yaml'), stringify({ places }));

  return {
    requests,
    listImages: () => readdir(path.join(directory, 'images')),
    readImage: (file: string) => readFile(path.join(directory, 'images', file), 'utf8'),
    runScript: (flags = ['--contact', 'editor@example.com']) =>
      new Promise<{ succeeded: boolean; output: string }>((resolve) => {
        const env = {
          ...process.env,
          CONTENT_IMAGE_DIR: '',
          CONTACT_EMAIL: '',
        };
        const args = ['--import', 'tsx', SCRIPT_PATH, directory, ...flags];
        execFile(process.execPath, args, { env }, (error, stdout, stderr) =>
          resolve({ succeeded: !error, output: stdout + stderr }),
        );
      }),
  };
}

test('downloads each file once', async (context) => {
  const fixture = await createFixture(context, ['a.jpg', 'b.jpg', 'a.jpg']);

  const { succeeded } = await fixture.runScript();

  assert.ok(succeeded);
  assert.equal(fixture.requests.length, 2);
  assert.deepEqual(await fixture.listImages(), ['a.jpg', 'b.jpg']);
});

test('follows a redirect, with the contact address in each User-Agent', async (context) => {
  const fixture = await createFixture(context, ['a.jpg'], (request, response) => {
    if (request.url === '/a.jpg') response.writeHead(302, { Location: '/thumbnail.jpg' }).end();
    else sendImage(request, response);
  });

  await fixture.runScript();

  assert.equal(await fixture.readImage('a.jpg'), 'bytes of /thumbnail.jpg');
  assert.ok(fixture.requests.every((request) => request.headers['user-agent']?.includes('editor@example.com')));
});

test('sends no request without a contact address', async (context) => {
  const fixture = await createFixture(context, ['a.jpg']);

  const { succeeded, output } = await fixture.runScript([]);

  assert.ok(!succeeded);
  assert.match(output, /--contact/);
  assert.equal(fixture.requests.length, 0);
});

test('a second run requests only the file whose transfer was interrupted', async (context) => {
  let isInterrupting = true;
  const fixture = await createFixture(context, ['a.jpg', 'b.jpg'], (request, response) => {
    if (!isInterrupting || request.url === '/a.jpg') return sendImage(request, response);
    response.writeHead(200, {
      'Content-Type': 'image/jpeg',
      'Content-Length': 1000,
    });
    response.write('truncated', () => response.destroy());
  });
  assert.ok(!(await fixture.runScript()).succeeded);
  isInterrupting = false;

  await fixture.runScript();

  assert.equal(fixture.requests.length, 3);
  assert.equal(await fixture.readImage('b.jpg'), 'bytes of /b.jpg');
});

test('retries after a 429', async (context) => {
  let requestCount = 0;
  const fixture = await createFixture(context, ['a.jpg'], (request, response) => {
    if (++requestCount === 1) response.writeHead(429, { 'Retry-After': '0' }).end();
    else sendImage(request, response);
  });

  await fixture.runScript();

  assert.deepEqual(await fixture.listImages(), ['a.jpg']);
});

test('gives up on a file after four attempts', async (context) => {
  const fixture = await createFixture(context, ['a.jpg'], (_, response) => {
    response.writeHead(503, { 'Retry-After': '0' }).end();
  });

  const { output } = await fixture.runScript();

  assert.match(output, /a\.jpg: HTTP 503/);
  assert.equal(fixture.requests.length, 4);
});

test('sends three requests at once, and no more during a long Retry-After', async (context) => {
  const pending: ServerResponse[] = [];
  const fixture = await createFixture(context, FIVE_FILES, (_, response) => {
    if (pending.push(response) < 3) return;
    for (const held of pending.filter(({ headersSent }) => !headersSent)) {
      held.writeHead(429, { 'Retry-After': '3600' }).end();
    }
  });

  const { output } = await fixture.runScript();

  assert.equal(fixture.requests.length, 3);
  assert.match(output, /rate limited until/);
  assert.match(output, /Still missing: 5/);
});

test('reports a 404 and an HTML page, and downloads the rest', async (context) => {
  const fixture = await createFixture(context, FIVE_FILES, (request, response) => {
    if (request.url === '/a.jpg') response.writeHead(404).end();
    else if (request.url === '/b.jpg') response.writeHead(200, { 'Content-Type': 'text/html' }).end('<p>Sign in</p>');
    else sendImage(request, response);
  });

  const { output } = await fixture.runScript();

  assert.match(output, /a\.jpg: HTTP 404/);
  assert.match(output, /b\.jpg: Content-Type is text\/html/);
  assert.deepEqual(await fixture.listImages(), ['c.jpg', 'd.jpg', 'e.jpg']);
});

test('rejects a file name with a directory', async (context) => {
  const fixture = await createFixture(context, ['../a.jpg']);

  const { output } = await fixture.runScript();

  assert.match(output, /file must be a name without a directory/);
  assert.equal(fixture.requests.length, 0);
});
