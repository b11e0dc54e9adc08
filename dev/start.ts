import { spawn } from 'node:child_process';

const METRO_PORT = '8081';

// A server that cannot start prints why and exits. The app runs without it.
const server = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
  cwd: __dirname,
  stdio: ['ignore', 'inherit', 'inherit'],
});

// Expo gets the terminal, for its QR code and key commands, and any extra arguments.
const expo = spawn(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'start',
    '--go',
    '--port',
    METRO_PORT,
    ...process.argv.slice(2),
  ],
  {
    cwd: __dirname,
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
  },
);

expo.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 0;
  server.kill();
});

for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
