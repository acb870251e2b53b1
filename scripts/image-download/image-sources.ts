import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseDocument } from 'yaml';

export interface ImageSource {
  file: string;
  downloadUrl: string;
}

interface ContentFile {
  places?: { images?: Partial<ImageSource>[] }[];
}

/** Returns each image that has a `downloadUrl` in the content files, once per file name. */
export async function listImageSources(contentDirectory: string): Promise<ImageSource[]> {
  const names = (await readdir(contentDirectory)).filter((name) => name.endsWith('.yaml') && !name.startsWith('.'));
  const sources = new Map<string, ImageSource>();
  for (const name of names.sort()) {
    const document = parseDocument(await readFile(path.join(contentDirectory, name), 'utf8'));
    if (document.errors[0]) throw new Error(`${name}: ${document.errors[0].message}`);
    const content: ContentFile | null = document.toJS();
    for (const { file, downloadUrl } of content?.places?.flatMap((place) => place.images ?? []) ?? []) {
      if (file && downloadUrl) sources.set(file, { file, downloadUrl });
    }
  }
  return [...sources.values()];
}
