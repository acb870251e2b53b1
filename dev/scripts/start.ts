// `npm run dev`: starts the dev server and Expo, and stops both when either ends.
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';
import { lanNetwork } from 'lan-network';
import waitOn from 'wait-on';

import { DEV_DATABASE_URL } from '../../scripts/database';
import { buildServerBinaries, getServerBinaryPath } from '../../scripts/server-binaries';
import { checkCargo, checkDatabase, checkPortIsFree } from './preflight';

const API_PORT = 8080;
const APP_PORT = 8081;

async function announceWhenReady(apiUrl: string, appUrl: string): Promise<void> {
  await waitOn({ resources: [`${apiUrl}/health`, appUrl].map((url) => url.replace('http:', 'http-get:')) });
  console.log(`\nVikha is ready. Ctrl-C stops it.\n  Preview  ${appUrl}\n  Mail     ${apiUrl}/dev/mail\n`);
}

async function startDevelopment(): Promise<void> {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const bindHost = lan ? '0.0.0.0' : '127.0.0.1';
  const publicHost = lan ? (await lanNetwork()).address : 'localhost';
  const apiUrl = `http://${publicHost}:${API_PORT}`;
  const appUrl = `http://${publicHost}:${APP_PORT}`;

  await checkCargo();
  await checkDatabase(DEV_DATABASE_URL);
  await checkPortIsFree(bindHost, API_PORT);
  await checkPortIsFree(bindHost, APP_PORT);

  console.log('Building the server. The first build takes several minutes.');
  buildServerBinaries();

  const serverFlags = `--host ${bindHost} --port ${API_PORT} --public-url ${apiUrl} --app-url ${appUrl}`;
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `"${getServerBinaryPath('vikha-dev')}" ${serverFlags}`,
        env: { DATABASE_URL: DEV_DATABASE_URL },
      },
      {
        name: 'app',
        command: `expo start dev --dev-client --port ${APP_PORT} ${lan ? '--lan' : '--localhost'}`,
        env: {
          EXPO_PUBLIC_API_URL: apiUrl,
          // Expo neither contacts its own services nor announces itself on the network.
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_UNSTABLE_HEADLESS: '1',
          // Binds localhost to 127.0.0.1, like the server.
          NODE_OPTIONS: '--dns-result-order=ipv4first',
        },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['magenta', 'cyan'] },
  );
  void announceWhenReady(apiUrl, appUrl);
  await result.catch(() => Promise.reject(new Error('The server or Expo stopped; its output above says why.')));
}

startDevelopment().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
