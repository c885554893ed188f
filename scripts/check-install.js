// Installs the tarball, and the last commit through a git URL, outside the
// checkout, and checks that `fault-tracker demo` serves API, app and console.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const checkout = path.join(import.meta.dirname, '..');

const npm = (cwd, ...args) =>
  execFileSync('npm', args, {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

const SOURCES = {
  tarball: (folder) =>
    path.join(
      folder,
      npm(checkout, 'pack', '--silent', '--pack-destination', folder).trim(),
    ),
  git: () => `git+${pathToFileURL(checkout)}`,
};

function addressOf(demo) {
  return new Promise((resolve, reject) => {
    demo.stdout.on('data', (text) => {
      const [address] = /http:\/\/127\.0\.0\.1:\d+(?=[\s/])/.exec(text) ?? [];
      if (address) resolve(address);
    });
    demo.on('exit', () => reject(new Error('The demo ended before it served')));
  });
}

async function get(url, init) {
  const response = await fetch(url, init);
  assert.equal(response.status, 200, url);
  return response;
}

async function checkServed(base) {
  const signedIn = await get(`${base}/api/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      email: 'manager@demo.test',
      password: 'demo-password',
    }),
  });
  const authorization = `Bearer ${(await signedIn.json()).accessToken}`;
  const alarms = await get(`${base}/api/alarms`, {
    headers: { authorization },
  });
  assert.ok((await alarms.json()).items.length > 0, 'The demo has no alarms');
  await get(`${base}/api/docs`);

  for (const [page, scripts] of [
    ['/alarms', '/_expo/'],
    ['/console', '/console/'],
  ]) {
    const html = await (await get(base + page)).text();
    const [, script] =
      new RegExp(`<script[^>]+src="(${scripts}[^"]+)"`).exec(html) ?? [];
    assert.ok(script, `${page} names no script`);
    assert.match(
      (await get(base + script)).headers.get('content-type'),
      /javascript/,
    );
  }
}

async function checkInstall(source) {
  const folder = mkdtempSync(path.join(tmpdir(), 'fault-tracker-install-'));
  try {
    writeFileSync(path.join(folder, 'package.json'), '{}');
    npm(folder, 'install', '--no-audit', '--no-fund', SOURCES[source](folder));
    const demo = spawn('node_modules/.bin/fault-tracker', ['demo', '--quiet'], {
      cwd: folder,
      env: { PATH: process.env.PATH, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const ended = once(demo, 'exit');
    try {
      await checkServed(await addressOf(demo));
    } finally {
      demo.kill();
      await ended;
    }
    console.log(
      `From ${source}: the demo serves the API, the app and the console.`,
    );
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

const chosen = process.argv.slice(2);
for (const source of chosen.length > 0 ? chosen : Object.keys(SOURCES)) {
  await checkInstall(source);
}
