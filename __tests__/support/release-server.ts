import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createTestClient } from './test-server';

export const NPM_RUN_SERVER = ['npm', 'run', '--silent', 'server'];
/** npm cannot forward SIGKILL, so a test that sends it needs the server's own process. */
const NODE_SERVER = [process.execPath, '--import', 'tsx', 'server/main.ts'];
const BASE_ENVIRONMENT = {
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  PGPASSWORD: process.env.PGPASSWORD,
  npm_config_update_notifier: 'false',
};

/** The process inherits no server setting from this one. `exit` resolves to its exit code. */
function spawnCommand([command, ...args], environment) {
  const child = spawn(command, args, {
    env: { ...BASE_ENVIRONMENT, ...environment },
  });
  const chunks = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => chunks.push(chunk));
  }
  return {
    child,
    exit: once(child, 'close').then(([exitCode]) => exitCode),
    getOutput: () => Buffer.concat(chunks).toString(),
  };
}

export async function runCommand(command, environment) {
  const { exit, getOutput } = spawnCommand(command, environment);
  return { exitCode: await exit, output: getOutput().trim() };
}

export function createReleaseEnvironment(databaseUrl, smtpUrl) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Wicklight <signin@wicklight.example>',
    PUBLIC_URL: 'https://wicklight.example',
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

/** Starts the release entry in a child process, and resolves once it listens. */
export async function startReleaseServer(databaseUrl, smtpListener, options = {}) {
  const { command = NODE_SERVER, environment } = options;
  const { child, exit, getOutput } = spawnCommand(command, {
    ...createReleaseEnvironment(databaseUrl, smtpListener.url),
    ...environment,
  });
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const match = getOutput().match(/listening at (http:[^"]+)"/);
      if (match) resolve(match[1]);
    });
    exit.then(() => reject(new Error(`The server exited: ${getOutput()}`)));
  });

  return {
    url,
    getOutput,
    anonymous: createTestClient(url),
    getLastCode: smtpListener.getLastCode,
    /** Resolves to the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
