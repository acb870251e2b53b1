import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ?? COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(`None of ${COMMAND_NAMES.join(', ')} is on PATH: install Chromium or set CHROMIUM_PATH.`);
  return executablePath;
}
