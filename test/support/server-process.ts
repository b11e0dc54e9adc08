import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Entries are relative to the repository's root, where every test runner starts. */
export const DEV_SERVER_ENTRY = 'dev/server/main.ts';
export const RELEASE_SERVER_ENTRY = 'packages/api/src/main.ts';

export interface ServerProcess {
  url: string;
  /** Everything written to stdout and stderr so far. */
  getOutput(): string;
  /** Resolves to the exit code, which is null if `signal` killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Resolves once the server listens on loopback. Rejects with its output if it exits first. */
export async function startServerProcess(
  entryPath: string,
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const exitCode: Promise<number | null> = once(child, 'close').then(([code]) => code);
  let output = '';

  const port = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        const listeningPort = /Listening on port (\d+)\./.exec(output)?.[1];
        if (listeningPort) resolve(listeningPort);
      });
    }
    void exitCode.then((code) => reject(new Error(`${entryPath} exited with ${code}: ${output}`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    getOutput: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
