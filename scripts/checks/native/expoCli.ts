import { execFileSync } from 'node:child_process';

const OFFLINE_ENVIRONMENT = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs one of the `expo` package's executables offline and returns its standard output. */
export function runExpo(
  executable: 'cli' | 'autolinking',
  commandArguments: readonly string[],
  workingDirectory = '.',
): string {
  return execFileSync(
    process.execPath,
    [`node_modules/expo/bin/${executable}`, ...commandArguments],
    {
      cwd: workingDirectory,
      env: OFFLINE_ENVIRONMENT,
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}
