import { spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { exitWithError } from './commandLine';

const STATUS_POLL_INTERVAL_MS = 500;

interface MetroOptions {
  projectDirectory: string;
  port: number;
  target: '--dev-client' | '--web';
}

function isResponding(port: number): Promise<boolean> {
  return fetch(`http://localhost:${port}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs `expo start` until this process exits. Resolves once Metro answers on `port`. */
export async function startMetro({ projectDirectory, port, target }: MetroOptions): Promise<void> {
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', target, '--port', `${port}`],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', BROWSER: 'none' },
      // With a pipe as its output, Expo skips its interactive menu, which two processes cannot share.
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  child.stdout.pipe(process.stdout);
  process.once('exit', () => child.kill());
  child.once('exit', (exitCode, signal) => {
    // Ctrl-C reaches the child too, which is not a failure.
    if (exitCode !== 0 && signal !== 'SIGINT') {
      exitWithError(new Error(`Metro in "${projectDirectory}" exited with ${signal ?? `code ${exitCode}`}`));
    }
  });

  while (!(await isResponding(port))) {
    await setTimeout(STATUS_POLL_INTERVAL_MS);
  }
}
