import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const SERVER_ARGUMENTS = [
  'run',
  'python',
  '-m',
  'dev',
  '--throwaway',
  '--port',
  '0',
  '--inbox-port',
  '0',
];

/** Resolves when the server has printed its addresses; keeps draining `output` afterwards. */
function readAddresses(output: Readable): Promise<Record<string, string | undefined>> {
  return new Promise((resolve, reject) => {
    let inboxUrl: string | undefined;
    const lines = createInterface({ input: output });
    lines.on('line', (line) => {
      inboxUrl ??= /^Inbox: (http:\/\/[^/]+)/.exec(line)?.[1];
      const apiUrl = /^API ready: (\S+)/.exec(line)?.[1];
      if (apiUrl) {
        resolve({ CONTRACT_API_URL: apiUrl, CONTRACT_INBOX_URL: inboxUrl });
      }
    });
    lines.on('close', () => reject(new Error('The server exited before it was ready')));
  });
}

async function waitForExitCode(child: ChildProcess): Promise<number> {
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

async function runContractSuite(): Promise<number> {
  const server = spawn('poetry', SERVER_ARGUMENTS, {
    cwd: path.join(ROOT_DIRECTORY, 'backend'),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const serverExit = waitForExitCode(server);
  try {
    const env = { ...process.env, ...(await readAddresses(server.stdout)) };
    const jestCommand = [require.resolve('jest/bin/jest'), '--runInBand', 'frontend/test/contract'];
    const jest = spawn(process.execPath, ['--experimental-websocket', ...jestCommand], {
      cwd: ROOT_DIRECTORY,
      env,
      stdio: 'inherit',
    });
    return await waitForExitCode(jest);
  } finally {
    server.kill('SIGTERM');
    await serverExit;
  }
}

runContractSuite().then(
  (exitCode) => (process.exitCode = exitCode),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
