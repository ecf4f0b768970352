import { cpSync, existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from '../expo';
import { generateProjects, PLATFORMS } from './projects';

const settingsFile = join(ROOT, '.env');
if (existsSync(settingsFile)) process.loadEnvFile(settingsFile);

const generated = generateProjects({});

for (const platform of PLATFORMS) {
  rmSync(join(ROOT, platform), { recursive: true, force: true });
  cpSync(join(generated, platform), join(ROOT, platform), { recursive: true });
}
