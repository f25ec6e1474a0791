/** `npm run dev`: starts the seeded API with the fleet simulator, and then Expo. */
import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

const API_PORT = process.env.API_PORT ?? '8000';
const APP_PORT = process.env.APP_PORT ?? '8081';
/** Printed by server/dev/server.py. Polling the port could reach another server instead. */
const API_READY_LINE = 'The API is ready';

const PYTHON_PATH = path.resolve('server/.venv/bin/python');
const EXPO_PATH = path.resolve('node_modules/.bin/expo');

/** Forwards `output` to the terminal, and resolves when it contains `expectedLine`. */
function waitForLine(output: Readable, expectedLine: string): Promise<void> {
  return new Promise((resolve) => {
    createInterface(output).on('line', (line) => {
      if (line) console.log(line);
      if (line === expectedLine) resolve();
    });
  });
}

async function startDevStack(): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    console.error(
      'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements-dev.txt',
    );
    process.exit(1);
  }

  console.log('Preparing the database and the sample fleet…');
  const api = startProcess(PYTHON_PATH, ['-m', 'dev', 'serve', '--lan', '--port', API_PORT], {
    cwd: 'server',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await waitForLine(api.stdout!, API_READY_LINE);

  console.log(`
  Browser preview  http://localhost:${APP_PORT}
  API              http://localhost:${API_PORT}
  Test logins      dev/README.md
`);
  startProcess(EXPO_PATH, ['start', 'dev', '--dev-client', '--port', APP_PORT], {
    // Expo's QR code and keyboard shortcuts need the terminal.
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_DEV_API_PORT: API_PORT },
  });
}

/** Ties the child's lifetime to this process: when either exits, so does the other. */
function startProcess(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, args, options);
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  process.on('exit', () => child.kill());
  return child;
}

// The default handlers of these signals skip the `exit` listeners.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

void startDevStack();
