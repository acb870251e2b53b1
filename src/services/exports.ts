import type { FileStorage, Services } from './services';

const EXPORT_DIRECTORY = 'exports';

interface ExportFile {
  fileName: string;
  mimeType: string;
  /** Creates the file at the given `FileStorage` path. */
  writeFile: (path: string) => Promise<void>;
}

/** Creates a file and opens the share sheet for it. */
export async function shareExport({ files, sharing }: Services, { fileName, mimeType, writeFile }: ExportFile) {
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await writeFile(path);
  const uri = files.getUri(path);
  if (!uri) throw new Error(`writeFile created no file at ${path}`);
  await sharing.shareFile(uri, { fileName, mimeType });
}

/** A receiving app may read an export after the share sheet has closed, so exports are deleted later, all at once. */
export function deleteExports(files: FileStorage): void {
  for (const path of files.listFiles(EXPORT_DIRECTORY)) files.deleteFile(path);
}
