import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['ios', 'android'] as const;

/** Runs the React Native CLI and returns its standard output. */
export function runReactNative(...cliArguments: string[]): string {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...cliArguments],
    {
      encoding: 'utf8',
    },
  );
}
