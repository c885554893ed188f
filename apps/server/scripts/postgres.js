import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const INITDB_OPTIONS = '-U postgres -A trust -E UTF8 --no-locale --no-sync';

function findBinaries() {
  const versions = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS)
    : [];
  const folder = [
    ...process.env.PATH.split(path.delimiter),
    ...versions
      .sort((a, b) => b - a)
      .map((version) => path.join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((candidate) => existsSync(path.join(candidate, 'pg_ctl')));
  if (!folder) throw new Error('Install PostgreSQL, or put its pg_ctl on PATH');
  return folder;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid() !== 0) return undefined;
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/**
 * Starts a PostgreSQL on loopback whose data goes when it is removed. It is
 * empty, or a copy of a cluster that `saveTo` has saved.
 */
export async function startThrowawayPostgres(saved) {
  const binaries = findBinaries();
  const user = unprivilegedUser();
  const folder = mkdtempSync(path.join(tmpdir(), 'fault-tracker-postgres-'));
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    execFileSync(path.join(binaries, program), ['-D', 'data', ...args], {
      cwd: folder,
      stdio: 'pipe',
      ...user,
    });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k '' -c max_connections=300`;
  const start = () => run('pg_ctl', '-l', 'log', '-o', options, '-w', 'start');
  const crash = () => run('pg_ctl', '-m', 'immediate', '-w', 'stop');
  const data = path.join(folder, 'data');
  if (saved) execFileSync('cp', ['-a', saved, data]);
  else run('initdb', ...INITDB_OPTIONS.split(' '));
  start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    /** Stops it, and copies its data. */
    saveTo(destination) {
      run('pg_ctl', '-t', '600', '-w', 'stop');
      execFileSync('cp', ['-a', data, destination]);
    },
    remove() {
      if (existsSync(path.join(data, 'postmaster.pid'))) crash();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
