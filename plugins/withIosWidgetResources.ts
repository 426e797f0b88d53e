import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { IOSConfig, withXcodeProject, type ConfigPlugin, type XcodeProject } from 'expo/config-plugins';
import { LANGUAGES } from '@/lib/i18n/languages';
import { nativeTexts } from './nativeTexts';

/** The name that expo-widgets gives to the target, its group and its directory. */
const TARGET_NAME = 'ExpoWidgetsTarget';
const CATALOG_FILE_NAME = 'Localizable.xcstrings';

/** SwiftUI looks up the widget's name and description with the English text as the key. */
function createStringCatalog(): object {
  const strings = (['widgetName', 'widgetDescription'] as const).map((textName) => {
    const localizations = LANGUAGES.map((language) => [
      language,
      { stringUnit: { state: 'translated', value: nativeTexts[language][textName] } },
    ]);
    return [
      nativeTexts.en[textName],
      { extractionState: 'manual', localizations: Object.fromEntries(localizations) },
    ];
  });
  return { version: '1.0', sourceLanguage: 'en', strings: Object.fromEntries(strings) };
}

function addTargetResources(project: XcodeProject, fileNames: readonly string[]): void {
  const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
  if (!target.buildPhases.some(({ comment }: { comment: string }) => comment === 'Resources')) {
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  }
  for (const filepath of fileNames) {
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath,
      groupName: TARGET_NAME,
      project,
      targetUuid,
      isBuildFile: true,
    });
  }
  // The xcode package does not know this file type, and Xcode compiles a catalog only when it is declared.
  project.hasFile(CATALOG_FILE_NAME).lastKnownFileType = 'text.json.xcstrings';
}

/** Adds fonts and the translated widget-picker texts to the widget target, which cannot read the app's. */
const withIosWidgetResources: ConfigPlugin<{ fontPaths: readonly string[] }> = (config, { fontPaths }) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const targetDirectory = path.join(platformProjectRoot, TARGET_NAME);
    const fontFileNames = fontPaths.map((fontPath) => path.basename(fontPath));
    for (const fontPath of fontPaths) {
      copyFileSync(path.resolve(projectRoot, fontPath), path.join(targetDirectory, path.basename(fontPath)));
    }
    writeFileSync(
      path.join(targetDirectory, CATALOG_FILE_NAME),
      JSON.stringify(createStringCatalog(), null, 2),
    );

    const infoPlistPath = path.join(targetDirectory, 'Info.plist');
    const infoPlist = plist.parse(readFileSync(infoPlistPath, 'utf8'));
    writeFileSync(infoPlistPath, plist.build({ ...infoPlist, UIAppFonts: fontFileNames }));

    addTargetResources(modConfig.modResults, [CATALOG_FILE_NAME, ...fontFileNames]);
    for (const language of LANGUAGES) modConfig.modResults.addKnownRegion(language);
    return modConfig;
  });

export default withIosWidgetResources;
