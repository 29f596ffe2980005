import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/**
 * Runs the Expo CLI offline.
 * @param {string[]} cliArguments
 * @param {string} [cwd]
 */
export function runExpo(cliArguments, cwd = process.cwd()) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/**
 * Creates a directory that is deleted when the process exits.
 * @returns {string}
 */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'range-card-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
