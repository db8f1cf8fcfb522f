import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export function buildReleaseServer(): void {
  execSync('npm run build:server');
}

/** Starts the output of buildReleaseServer as a process on a free port. */
export async function startReleaseServer(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    env: {
      JWT_SECRET: 'a-test-secret-with-32-characters',
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', code =>
      reject(new Error(`The server exited with code ${code} before listening`)),
    );
    createInterface(child.stdout).on('line', line => {
      const address = /listening at ([^"]+)/.exec(line)?.[1];
      if (address) {
        resolve(address);
      }
    });
  });

  return {
    pid: child.pid,
    sendRequest: (
      method: string,
      path: string,
      accessToken: string,
      body?: object,
    ) =>
      fetch(url + path, {
        method,
        headers: {
          authorization: `Bearer ${accessToken}`,
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
      }),
    /** Resolves to the exit code. */
    async stopProcess(
      signal: NodeJS.Signals = 'SIGKILL',
    ): Promise<number | null> {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}

export type ReleaseServer = Awaited<ReturnType<typeof startReleaseServer>>;
