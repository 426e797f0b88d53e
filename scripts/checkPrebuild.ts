// Generates both native projects in a temporary directory and checks what the config plugins wrote.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { LANGUAGES } from '@/lib/i18n/languages';
import { URL_SCHEME } from '@/lib/surfaces/links';
import { BLOCKED_PERMISSIONS, USED_PERMISSIONS } from '@/plugins/androidPermissions';
import { nativeTexts } from '@/plugins/nativeTexts';
import { WIDGET_NAME } from '@/widgets/widgetNames';
import { runExpo } from './runExpo';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'lib',
  'plugins',
  'widgets',
];
const APP_GROUPS_KEY = 'com.apple.security.application-groups';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'changeover-prebuild-'));

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function readPlist(filePath: string): Record<string, unknown> {
  return { ...plist.parse(readProjectFile(filePath)) };
}

function assertFileIncludes(filePath: string, text: string): void {
  assert(readProjectFile(filePath).includes(text), `${filePath} does not contain "${text}"`);
}

/** Returns the permissions that Gradle merges in from the manifests of the installed packages. */
function listLibraryPermissions(): string[] {
  const packageNames = readdirSync('node_modules').flatMap((name) =>
    name.startsWith('@') ? readdirSync(`node_modules/${name}`).map((child) => `${name}/${child}`) : name,
  );
  return packageNames
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ])
    .map(([, permission]) => permission);
}

async function checkAndroidProject(): Promise<void> {
  const mainDirectory = 'android/app/src/main';
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, mainDirectory, 'AndroidManifest.xml'),
  );
  const entries = manifest.manifest['uses-permission'] ?? [];
  const removed = entries.filter(({ $ }) => $['tools:node'] === 'remove').map(({ $ }) => $['android:name']);
  const declared = [...entries.map(({ $ }) => $['android:name']), ...listLibraryPermissions()];
  assert.deepEqual(new Set(removed), new Set(BLOCKED_PERMISSIONS));
  assert.deepEqual(new Set(declared.filter((name) => !removed.includes(name))), new Set(USED_PERMISSIONS));

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.deepEqual(
    application.receiver?.map(({ $ }) => $['android:name']),
    [`.widget.${WIDGET_NAME}`],
  );
  assert(
    AndroidConfig.Scheme.hasScheme(URL_SCHEME, manifest),
    `AndroidManifest.xml does not declare scheme "${URL_SCHEME}"`,
  );
  assertFileIncludes(`${mainDirectory}/AndroidManifest.xml`, '@drawable/notification_icon');
  assertFileIncludes(`${mainDirectory}/res/values/strings.xml`, '<string name="widget_name">');
  for (const language of LANGUAGES) {
    assertFileIncludes(
      `${mainDirectory}/res/values-b+${language}/strings.xml`,
      nativeTexts[language].widgetDescription,
    );
  }
}

function checkIosApp(): void {
  const infoPlist = readPlist('ios/Changeover/Info.plist');
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys, ['NSLocationWhenInUseUsageDescription']);
  assert.equal(infoPlist.NSLocationDefaultAccuracyReduced, true);
  assert.equal(infoPlist.NSSupportsLiveActivities, true);
  assert.equal(infoPlist.UIBackgroundModes, undefined);
  assert.deepEqual(readPlist('ios/Changeover/Changeover.entitlements'), {
    'com.apple.developer.usernotifications.time-sensitive': true,
    [APP_GROUPS_KEY]: [infoPlist.ExpoWidgetsAppGroupIdentifier],
  });
  for (const language of LANGUAGES) {
    assertFileIncludes(
      `ios/Changeover/Supporting/${language}.lproj/InfoPlist.strings`,
      nativeTexts[language].locationPermission,
    );
  }
}

function checkIosWidgetTarget(): void {
  const targetDirectory = 'ios/ExpoWidgetsTarget';
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, 'ExpoWidgetsTarget');
  const resources: { comment: string }[] = project.pbxResourcesBuildPhaseObj(targetUuid).files;
  const fontFileNames = readPlist(`${targetDirectory}/Info.plist`).UIAppFonts as string[];
  assert.deepEqual(
    resources.map(({ comment }) => comment.replace(' in Resources', '')),
    ['Localizable.xcstrings', ...fontFileNames],
  );
  assert.deepEqual(readPlist(`${targetDirectory}/ExpoWidgetsTarget.entitlements`), {
    [APP_GROUPS_KEY]: readPlist('ios/Changeover/Changeover.entitlements')[APP_GROUPS_KEY],
  });
  assertFileIncludes(`${targetDirectory}/index.swift`, `${WIDGET_NAME}()`);
  assertFileIncludes(`${targetDirectory}/index.swift`, 'WidgetLiveActivity()');
  for (const language of LANGUAGES) {
    assertFileIncludes(`${targetDirectory}/Localizable.xcstrings`, nativeTexts[language].widgetDescription);
  }
}

/** notify-kit would take the notification delegate from expo-notifications on iOS. */
function checkAutolinking(): void {
  const listLinkedPackages = (platform: string): string[] => {
    const cliArguments = [
      'node_modules/expo/bin/autolinking',
      'react-native-config',
      '--json',
      '--platform',
      platform,
    ];
    return Object.keys(
      JSON.parse(execFileSync(process.execPath, cliArguments, { encoding: 'utf8' })).dependencies,
    );
  };
  assert(!listLinkedPackages('ios').includes('react-native-notify-kit'), 'iOS links react-native-notify-kit');
  assert(
    listLinkedPackages('android').includes('react-native-notify-kit'),
    'Android does not link react-native-notify-kit',
  );
}

async function checkPrebuild(): Promise<void> {
  try {
    for (const input of PREBUILD_INPUTS)
      cpSync(input, path.join(projectDirectory, input), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
    runExpo(['prebuild', '--no-install', '--platform', 'all'], projectDirectory);
    await checkAndroidProject();
    checkIosApp();
    checkIosWidgetTarget();
    checkAutolinking();
    console.log('The Android and iOS projects have the expected permissions, entitlements and widgets.');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkPrebuild();
