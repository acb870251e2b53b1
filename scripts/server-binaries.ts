import { execFileSync } from 'node:child_process';
import path from 'node:path';

const MANIFEST_ARGUMENTS = ['--manifest-path', 'server/Cargo.toml'];

type Profile = 'debug' | 'release';

/** Builds both binaries together; building one alone would resolve other features and recompile dependencies. */
export function buildServerBinaries(profile: Profile = 'debug'): void {
  const profileArguments = profile === 'release' ? ['--release'] : [];
  execFileSync('cargo', ['build', ...MANIFEST_ARGUMENTS, '--workspace', ...profileArguments], { stdio: 'inherit' });
}

export function getServerBinaryPath(name: 'vikha-server' | 'vikha-dev', profile: Profile = 'debug'): string {
  const metadata = execFileSync('cargo', ['metadata', ...MANIFEST_ARGUMENTS, '--no-deps', '--format-version', '1']);
  const { target_directory } = JSON.parse(metadata.toString()) as { target_directory: string };
  return path.join(target_directory, profile, name);
}
