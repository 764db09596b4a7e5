import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Runs the Expo CLI offline. Only its warnings and errors are printed, and a failure throws. */
export function runExpo(
  cliArguments: string[],
  projectDirectory: string,
  environment: Record<string, string> = {},
): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      ...environment,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
