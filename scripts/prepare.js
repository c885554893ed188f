// npm runs this when it packs the project or installs it from git, and also
// after a plain install in a checkout, where there is nothing to do.
import { execFileSync } from 'node:child_process';
import { existsSync, realpathSync } from 'node:fs';

const { npm_command: command, npm_config_local_prefix: project } = process.env;
const isCheckoutInstall =
  !['pack', 'publish'].includes(command) &&
  realpathSync(project) === realpathSync('.');

// The settings of the calling npm, such as --global, are not for this build.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^npm_config_(global|location|(local_)?prefix|omit|dry_run|json)$/i.test(
        name,
      ),
  ),
);
// `npm pack` prints the tarball's name on stdout, and nothing else belongs there.
const npm = (...args) =>
  execFileSync('npm', args, { env, stdio: ['ignore', 2, 2] });

if (!isCheckoutInstall) {
  if (!existsSync('node_modules/esbuild')) npm('ci', '--include=dev');
  npm('run', 'build');
}
