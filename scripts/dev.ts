// Starts the API with its mail sink, the browser preview, and Expo for a phone on the same network.
import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { EXAMPLE_VARIABLES } from '../frontend/dev/adapters/example_variables';

const API_PORT = process.env.API_PORT ?? '8000';
const PHONE_PORT = process.env.PHONE_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

const BACKEND_DIRECTORY = path.join(__dirname, '../backend');
const FRONTEND_DIRECTORY = path.join(__dirname, '../frontend');

const childProcesses: ChildProcess[] = [];

function stopProcesses(exitCode: number): void {
  process.exitCode ??= exitCode;
  childProcesses.forEach((childProcess) => childProcess.kill());
}

/** When one process ends, all of them do. */
function startProcess(
  command: string,
  commandArguments: string[],
  options: SpawnOptions,
): ChildProcess {
  const childProcess = spawn(command, commandArguments, options);
  childProcess.on('exit', (exitCode) => stopProcesses(exitCode ?? 0));
  childProcess.on('error', (error) => {
    console.error(`Cannot start ${command}: ${error.message}`);
    stopProcesses(1);
  });
  childProcesses.push(childProcess);
  return childProcess;
}

function startApi(onReady: () => void): void {
  const { stdout } = startProcess(
    'poetry',
    ['run', 'python', '-m', 'dev', '--port', API_PORT, '--inbox-port', '0'],
    { cwd: BACKEND_DIRECTORY, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  if (stdout) {
    createInterface(stdout).on('line', (line) => {
      console.log(line);
      if (line.startsWith('API ready')) {
        onReady();
      }
    });
  }
}

function startExpo(expoArguments: string[], apiHost: string, stdio: SpawnOptions['stdio']): void {
  startProcess(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...expoArguments], {
    cwd: FRONTEND_DIRECTORY,
    stdio,
    env: {
      ...EXAMPLE_VARIABLES,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: `http://${apiHost}:${API_PORT}`,
      ...process.env,
    },
  });
}

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
}

function startApps(): void {
  const lanHost = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress() ?? 'localhost';
  console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
  console.log(`Phone (Expo Go): exp://${lanHost}:${PHONE_PORT}`);
  startExpo(['dev', '--web', '--port', PREVIEW_PORT], 'localhost', ['ignore', 'ignore', 'inherit']);
  startExpo(['--go', '--port', PHONE_PORT], lanHost, 'inherit');
}

if (existsSync(path.join(BACKEND_DIRECTORY, '.venv'))) {
  process.on('SIGINT', () => stopProcesses(0));
  process.on('SIGTERM', () => stopProcesses(0));
  startApi(startApps);
} else {
  console.error("The server's packages are missing: run `poetry -C backend install` first.");
  process.exitCode = 1;
}
