import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { downloadImages } from './image-download/downloader';
import { listImageSources } from './image-download/image-sources';

async function main() {
  const { values, positionals } = parseArgs({
    options: { contact: { type: 'string' } },
    allowPositionals: true,
  });
  const contentDirectory = positionals[0] || process.env.CONTENT_DIR || 'content';
  const outputDirectory = process.env.CONTENT_IMAGE_DIR || path.join(contentDirectory, 'images');
  const contact = values.contact || process.env.CONTACT_EMAIL;
  if (!contact) {
    throw new Error('Wikimedia requires a contact address. Run: npm run images:download -- --contact you@example.com');
  }

  const sources = await listImageSources(contentDirectory);
  const missing = sources.filter((source) => !existsSync(path.join(outputDirectory, source.file)));
  let finishedCount = 0;
  const downloadedCount = await downloadImages(missing, {
    outputDirectory,
    contact,
    onResult: (file, error) => console.log(`[${++finishedCount}/${missing.length}] ${file}: ${error ?? 'downloaded'}`),
  });

  console.log(`Downloaded: ${downloadedCount}. Already in ${outputDirectory}: ${sources.length - missing.length}.`);
  if (downloadedCount < missing.length) {
    throw new Error(`Still missing: ${missing.length - downloadedCount}. Run the command again to retry them.`);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
