// An install from a git URL runs `prepare` and not `prepack`, so the preview has to be built here. npm also runs
// `prepare` after every install inside a checkout, where the preview is either unwanted or built later on demand.
const { spawnSync } = require('node:child_process');

const isInsideCheckout = `${process.env.INIT_CWD}/`.startsWith(`${process.cwd()}/`);

if (!isInsideCheckout) process.exitCode = spawnSync('npm', ['run', 'prepack'], { stdio: 'inherit' }).status ?? 1;
