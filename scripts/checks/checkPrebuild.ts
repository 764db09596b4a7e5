import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './checkAndroidProject';
import { checkIosProject } from './checkIosProject';
import { ROOT_DIRECTORY, runExpo } from './runExpo';

/** app.config.ts and what it reads. */
const CONFIG_PATHS = ['app.config.ts', 'package.json', 'assets', 'config', 'core', 'theme'];

/** Prebuild runs in a temporary copy, because it replaces ios/ and android/ and may edit package.json. */
async function checkPrebuild(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'raintree-prebuild-'));
  try {
    for (const configPath of CONFIG_PATHS) {
      cpSync(path.join(ROOT_DIRECTORY, configPath), path.join(projectDirectory, configPath), {
        recursive: true,
      });
    }
    symlinkSync(
      path.join(ROOT_DIRECTORY, 'node_modules'),
      path.join(projectDirectory, 'node_modules'),
      'junction',
    );
    runExpo(['prebuild', '--no-install'], projectDirectory);
    checkIosProject(projectDirectory);
    await checkAndroidProject(projectDirectory);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkPrebuild();
