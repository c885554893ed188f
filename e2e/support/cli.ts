import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const CLI = path.join(import.meta.dirname, '../../apps/server/src/cli/main.ts');

const spawnCli = (args: string[], settings: object) =>
  spawn(process.execPath, ['--import', 'tsx', CLI, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });

export async function runCommand(args: string[], settings: object) {
  const [code] = await once(spawnCli(args, settings), 'close');
  if (code !== 0) throw new Error(`${args[0]} ended with code ${code}`);
}

/** Runs `serve` or `demo` on a free port. */
export async function startServer(args: string[], settings: object) {
  const child = spawnCli(args, settings);
  const ended = once(child, 'close');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (text) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(text);
      if (address) resolve(address[0]);
    });
    void ended.then(() => reject(new Error(`${args[0]} did not start`)));
  });
  async function stop() {
    child.kill();
    await ended;
  }
  return { url, stop };
}
