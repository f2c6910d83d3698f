import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const MAIN = path.join(__dirname, '../src/main.ts');

export interface ServerProcess {
  url: string;
  /** Sends SIGTERM and gives the exit code. */
  stop(): Promise<number | null>;
}

let started = 0;

/** Any free port, unless FIRST_TEST_PORT asks for consecutive ones. */
function nextPort(): number {
  const first = process.env.FIRST_TEST_PORT;
  return first ? Number(first) + started++ : 0;
}

/** Runs the real server on loopback. If it exits first, rejects with its exit code and output. */
export async function startServerProcess(settings: Record<string, string>): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: String(nextPort()), ...settings },
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      const address = /listening at (http:[^"]+)"/.exec(String(chunk))?.[1];
      if (address) resolve(address);
    });
    exitCode.then((code) => reject(new Error(`Exit code ${code}: ${output.trim()}`)), reject);
  });

  return {
    url,
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
