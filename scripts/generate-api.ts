// Rewrites server/openapi.json from the server's routes, and the app's API types from that file.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { factory } from 'typescript';

import { buildServerBinaries, getServerBinaryPath } from './server-binaries';

async function generateApi(): Promise<void> {
  buildServerBinaries();
  const document = execFileSync(getServerBinaryPath('vikha-server'), ['openapi']);
  writeFileSync('server/openapi.json', document);

  const declarations = await generateTypes(document, {
    transform: (schema) => (schema.format === 'binary' ? factory.createTypeReferenceNode('Blob') : undefined),
  });
  writeFileSync('src/services/api/schema.generated.ts', COMMENT_HEADER + astToString(declarations));
}

void generateApi();
