import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import type { Settings } from './settings';

const CLI = path.join(import.meta.dirname, '../../src/cli/main.ts');

function spawnCli(args: string[], settings: Settings) {
  const child = spawn(process.execPath, ['--import', 'tsx', CLI, ...args], {
    env: { PATH: process.env.PATH, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  const kill = (signal: NodeJS.Signals = 'SIGKILL') => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(async () => void (await kill()));
  return { child, output, ended, kill };
}

/** Runs a command to its end. */
export const runCli = (args: string[], settings: Settings) =>
  spawnCli(args, settings).ended;

/** Starts a server as a process of its own, which ends with the test. */
export async function spawnServer(settings: Settings, args = ['serve']) {
  const { child, output, ended, kill } = spawnCli(args, settings);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(output.stdout);
      if (address) resolve(address[0]);
    });
    void ended.then(({ stderr }) => reject(new Error(stderr)));
  });
  return { url, output, ended, kill };
}
