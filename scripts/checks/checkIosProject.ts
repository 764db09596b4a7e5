import { deepStrictEqual, match, ok } from 'node:assert';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { IOS_WIDGET_NAME } from '../../core/widget/widgetRegistration';

const EXPECTED_USAGE_KEYS = [
  // expo-dev-client's build phase removes this one from a release build.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

export function checkIosProject(projectDirectory: string): void {
  const readProjectFile = (filePath: string): string =>
    readFileSync(path.join(projectDirectory, 'ios', filePath), 'utf8');

  const xcodeProject = readProjectFile('Raintree.xcodeproj/project.pbxproj');
  ok(
    xcodeProject.includes('com.apple.product-type.app-extension'),
    'The Xcode project has no extension target',
  );
  ok(xcodeProject.includes('SOURCEMAP_FILE ='), 'The Xcode project does not set SOURCEMAP_FILE');
  match(
    readProjectFile(`ExpoWidgetsTarget/${IOS_WIDGET_NAME}.swift`),
    /supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/,
  );

  const infoPlist = readProjectFile('Raintree/Info.plist');
  const usageKeys = infoPlist.match(/\w+UsageDescription/g)?.sort();
  const backgroundModes = infoPlist.match(/UIBackgroundModes.*?<\/array>/s)?.[0].match(/(?<=<string>)[^<]+/g);
  const hasLiveActivities = infoPlist.includes('NSSupportsLiveActivities');
  deepStrictEqual(
    { usageKeys, backgroundModes, hasLiveActivities },
    { usageKeys: EXPECTED_USAGE_KEYS, backgroundModes: ['processing'], hasLiveActivities: false },
  );
  console.log(`ios: widget extension target, ${EXPECTED_USAGE_KEYS.length} usage descriptions`);
}
