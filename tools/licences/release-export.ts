import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const APP_DIRECTORY = join(REPOSITORY_DIRECTORY, 'apps/app');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export interface ReleaseBundle {
  bytecode: Buffer;
  /** From the source map. A leading `/` is the repository's root. */
  sourcePaths: string[];
}
export type ReleaseBundles = Record<'ios' | 'android', ReleaseBundle>;

/** Runs the Expo CLI on the release project, without network access. Resolves to its stdout. */
export async function runExpo(args: string[], environment: Record<string, string> = {}) {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
  return stdout;
}

export async function readJsonFile(path: string) {
  return JSON.parse(await readFile(path, 'utf8'));
}

async function readBundle(outputDirectory: string, platform: string): Promise<ReleaseBundle> {
  const { fileMetadata } = await readJsonFile(join(outputDirectory, 'metadata.json'));
  const bundlePath = join(outputDirectory, fileMetadata[platform].bundle);
  const { sources } = await readJsonFile(`${bundlePath}.map`);
  return { bytecode: await readFile(bundlePath), sourcePaths: sources };
}

/** Exports the release entry to Hermes bytecode. The story must be built first. */
export async function exportReleaseBundles(): Promise<ReleaseBundles> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'tidelock-release-'));
  try {
    await runExpo(
      ['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', outputDirectory],
      { NODE_ENV: 'production' },
    );
    return {
      ios: await readBundle(outputDirectory, 'ios'),
      android: await readBundle(outputDirectory, 'android'),
    };
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
