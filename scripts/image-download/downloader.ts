import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ImageSource } from './image-sources';
import { Throttle } from './throttle';

/** Wikimedia's limit for one client. */
const MAX_CONCURRENCY = 3;
const MAX_ATTEMPTS = 4;
const REQUEST_TIMEOUT_MS = 60_000;
const RETRYABLE_STATUSES = [429, 503];
const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

interface DownloadOptions {
  outputDirectory: string;
  /** The e-mail address or URL that goes into the User-Agent header. */
  contact: string;
  onResult: (file: string, error?: string) => void;
}

/** Returns the number of files downloaded. A failed download does not stop the others. */
export async function downloadImages(sources: ImageSource[], options: DownloadOptions): Promise<number> {
  await mkdir(options.outputDirectory, { recursive: true });
  const throttle = new Throttle();
  const queue = sources.values();
  let downloadedCount = 0;

  async function runWorker() {
    for (const source of queue) {
      if (throttle.isBlocked) return;
      try {
        await downloadImage(source, throttle, options);
        downloadedCount += 1;
        options.onResult(source.file);
      } catch (error) {
        options.onResult(source.file, describeError(error));
      }
    }
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENCY }, runWorker));
  return downloadedCount;
}

async function downloadImage({ file, downloadUrl }: ImageSource, throttle: Throttle, options: DownloadOptions) {
  if (path.basename(file) !== file) throw new Error('file must be a name without a directory');
  const response = await fetchWithRetry(downloadUrl, throttle, options.contact);
  const contentType = response.headers.get('Content-Type') ?? 'missing';
  if (!response.ok || !IMAGE_TYPES.some((type) => contentType.startsWith(type))) {
    await response.body?.cancel();
    throw new Error(response.ok ? `Content-Type is ${contentType}, not JPEG, PNG or WebP` : `HTTP ${response.status}`);
  }
  // The rename is atomic, so an interrupted run never leaves a truncated file that the next run would skip.
  const outputPath = path.join(options.outputDirectory, file);
  await writeFile(`${outputPath}.part`, Buffer.from(await response.arrayBuffer()));
  await rename(`${outputPath}.part`, outputPath);
}

async function fetchWithRetry(url: string, throttle: Throttle, contact: string): Promise<Response> {
  for (let attempt = 1; ; attempt += 1) {
    await throttle.waitUntilResumed();
    const response = await fetch(url, {
      headers: {
        'User-Agent': `VikhaImageDownloader/1.0 (${contact})`,
        Accept: IMAGE_TYPES.join(', '),
      },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!RETRYABLE_STATUSES.includes(response.status)) return response;
    throttle.pauseRequests(response.headers.get('Retry-After'));
    if (attempt === MAX_ATTEMPTS) return response;
    await response.body?.cancel();
  }
}

/** `fetch` reports every network failure as "fetch failed" and puts the reason in `cause`. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}
