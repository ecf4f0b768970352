// Runs before anything is installed, so it is plain JavaScript that needs only Node.
const { spawnSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');

const packagesIn = (lockfile) => (existsSync(lockfile) ? JSON.parse(readFileSync(lockfile, 'utf8')).packages : {});

// A deployed server is installed with `npm ci --omit=dev`, and that has to count as complete.
const serverOnly = process.argv.includes('--server-only');
const isNeeded = ({ dev, devOptional, optional }) => !optional && !(serverOnly && (dev || devOptional));

// npm writes this record of node_modules at the end of every successful install.
const installed = packagesIn('node_modules/.package-lock.json');
const isUpToDate = Object.entries(packagesIn('package-lock.json')).every(
  ([path, locked]) => path === '' || !isNeeded(locked) || installed[path]?.version === locked.version,
);

if (!isUpToDate) {
  console.error('Installing dependencies. This takes a minute or two.');
  // `npm pack` comes through here too: it hands down --dry-run, and its own result goes to standard output.
  const args = ['ci', '--include=dev', '--no-audit', '--no-fund', '--no-dry-run'];
  process.exitCode = spawnSync('npm', args, { stdio: ['ignore', process.stderr, 'inherit'] }).status ?? 1;
}
