// Exports the Android and iOS production bundles, checks their contents and prints their sizes.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'output/bundles';
const ICON_FONT_NAME = 'Ionicons';

const WIDGET_SOURCES = {
  android: ['/widgets/android/AndroidSessionWidget.tsx', '/lib/services/device/createMatchClocks.ts'],
  ios: ['/widgets/ios/IosSessionWidget.tsx', '/widgets/ios/MatchActivity.tsx'],
};

type Platform = keyof typeof WIDGET_SOURCES;
type ExportedFiles = { bundle: string; assets: { path: string; ext: string }[] };

function readOutputJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8')) as Value;
}

function formatTotalSize(filePaths: Iterable<string>): string {
  const sizes = [...filePaths].map((filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size);
  return `${(sizes.reduce((total, size) => total + size, 0) / 1e6).toFixed(2)} MB`;
}

/** sources are paths from the project root, with a leading slash. */
function checkSources(platform: Platform, sources: readonly string[]): void {
  const devSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  assert.deepEqual(
    devSources,
    [],
    `The ${platform} bundle contains dev or test sources: ${devSources.join(', ')}`,
  );
  for (const [widgetPlatform, widgetSources] of Object.entries(WIDGET_SOURCES)) {
    const isExpected = widgetPlatform === platform;
    for (const source of widgetSources) {
      assert.equal(
        sources.includes(source),
        isExpected,
        `The ${platform} bundle ${isExpected ? 'does not contain' : 'contains'} ${source}`,
      );
    }
  }
}

function checkFonts(platform: Platform, fontNames: readonly string[]): void {
  const typography = readFileSync('lib/theme/typography.ts', 'utf8');
  const unusedNames = fontNames.filter(
    (name) => name !== ICON_FONT_NAME && !typography.includes(`'${name}'`),
  );
  assert.deepEqual(
    unusedNames,
    [],
    `The ${platform} export contains unused fonts: ${unusedNames.join(', ')}`,
  );
}

runExpo([
  'export',
  '-p',
  'android',
  '-p',
  'ios',
  '--source-maps',
  '--dump-assetmap',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<Platform, ExportedFiles> }>('metadata.json');
const assetsByHash = readOutputJson<Record<string, { name: string }>>('assetmap.json');

for (const platform of ['android', 'ios'] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const fontNames = assets
    .filter((asset) => ['ttf', 'otf'].includes(asset.ext))
    .map((asset) => assetsByHash[path.basename(asset.path)].name);
  const assetPaths = new Set(assets.map((asset) => asset.path));
  console.log(
    `${platform}: bundle ${formatTotalSize([bundle])}, assets ${formatTotalSize(assetPaths)} ` +
      `(${assetPaths.size} files, ${fontNames.length} fonts)`,
  );
  checkSources(platform, readOutputJson<{ sources: string[] }>(`${bundle}.map`).sources);
  checkFonts(platform, fontNames);
}
