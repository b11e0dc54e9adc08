import { existsSync } from 'node:fs';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export function getChromiumOptions() {
  const executablePath = process.env.CHROMIUM_PATH ?? '/usr/bin/chromium';
  if (!existsSync(executablePath))
    throw new Error(`Chromium is not at ${executablePath}. Install it, or set CHROMIUM_PATH.`);
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      // The browser's own services must reach nothing but loopback.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
