import { deepStrictEqual, match } from 'node:assert';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { z } from 'zod';
import { ANDROID_WIDGET_NAMES } from '../../core/widget/widgetRegistration';
import { ROOT_DIRECTORY } from './runExpo';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;
type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

const lockfileSchema = z.object({ packages: z.record(z.string(), z.unknown()) });

/** Gradle merges these into the app's manifest. Those of Maven dependencies exist only during a build. */
function readPackageManifests(): Promise<AndroidManifest[]> {
  const lockfileText = readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8');
  const manifestPaths = Object.keys(lockfileSchema.parse(JSON.parse(lockfileText)).packages)
    .map((packagePath) => path.join(ROOT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map((manifestPath) => readAndroidManifestAsync(manifestPath)));
}

function listMergedPermissions(manifests: AndroidManifest[]): string[] {
  const declarations = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);
  const permissions = new Set(declarations.map((declaration) => declaration['android:name']));
  for (const declaration of declarations) {
    if (declaration['tools:node'] === 'remove') {
      permissions.delete(declaration['android:name']);
    }
  }
  return [...permissions].sort();
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const appManifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));
  const widgetNames = Object.values(ANDROID_WIDGET_NAMES);

  const receiverNames = getMainApplicationOrThrow(appManifest).receiver?.map(({ $ }) => $['android:name']);
  const permissions = listMergedPermissions([appManifest, ...(await readPackageManifests())]);
  deepStrictEqual(
    { receiverNames, permissions },
    { receiverNames: widgetNames.map((name) => `.widget.${name}`), permissions: EXPECTED_PERMISSIONS },
  );

  for (const name of widgetNames) {
    const providerPath = path.join(mainDirectory, `res/xml/widgetprovider_${name.toLowerCase()}.xml`);
    match(readFileSync(providerPath, 'utf8'), /updatePeriodMillis="1800000"/);
  }
  console.log(`android: ${widgetNames.length} widget receivers, ${permissions.length} permissions`);
}
