import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import reactNativeConfig from '../../react-native.config.cjs';
import { readDatabaseDirectory, readText, readXml, resolveProjectPath } from './projectFiles.js';

const project = readText('ios/Salsala.xcodeproj/project.pbxproj');
const appDelegate = readText('ios/Salsala/AppDelegate.swift');
const infoPlist = readXml('ios/Salsala/Info.plist');

const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const listTexts = (selection) => selection.toArray().map((node) => node.children[0].data);
const usageKeys = listTexts(infoPlist('key')).filter((key) => key.endsWith('UsageDescription'));

test('defines every object that the Xcode project refers to', () => {
  const definedIds = listMatches(project, /^\t\t([0-9A-F]{24})\b/gm);
  const referencedIds = listMatches(project, /\b([0-9A-F]{24})\b/g);
  expect(new Set(referencedIds)).toEqual(new Set(definedIds));
});

test('refers only to files that exist before pod install', () => {
  const paths = listMatches(
    project,
    /isa = PBXFileReference;.* path = "?(.+?)"?; sourceTree = "<group>"/g,
  );
  const missingPaths = paths
    .filter((path) => !path.startsWith('Target Support Files'))
    .filter((path) => !existsSync(resolveProjectPath(`ios/${path}`)));
  expect(missingPaths).toEqual([]);
});

test('starts the component that index.js registers', () => {
  expect(appDelegate).toContain(`withModuleName: "${JSON.parse(readText('app.json')).name}"`);
});

test("has the package's version in both configurations", () => {
  const { version } = JSON.parse(readText('package.json'));
  expect(listMatches(project, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
});

test('registers every font that the project and the icon pods copy', () => {
  const iconFonts = readdirSync(
    resolveProjectPath('node_modules/@react-native-vector-icons'),
  ).flatMap((name) =>
    readdirSync(resolveProjectPath(`node_modules/@react-native-vector-icons/${name}/fonts`)),
  );
  const textFonts = listMatches(project, /(\w+\.ttf) in Resources \*\/,/g);
  expect(listTexts(infoPlist('key:contains(UIAppFonts) + array > string'))).toEqual([
    ...textFonts,
    ...iconFonts,
  ]);
});

test('has one usage description for each permission handler in the Podfile', () => {
  const [handlerList] = listMatches(readText('ios/Podfile'), /setup_permissions\((.+)\)/g);
  const handlers = listMatches(handlerList, /'(\w+)'/g);
  expect(usageKeys).toEqual(handlers.map((handler) => `NS${handler}UsageDescription`));
});

test.each(['he', 'en'])('translates the name and usage descriptions into %s', (language) => {
  const strings = readText(`ios/Salsala/${language}.lproj/InfoPlist.strings`);
  expect(listMatches(strings, /^"(\w+)" = ".+";$/gm)).toEqual([
    'CFBundleDisplayName',
    ...usageKeys,
  ]);
});

test('declares no tracking in its privacy manifest', () => {
  const privacyManifest = readXml('ios/Salsala/PrivacyInfo.xcprivacy');
  expect(privacyManifest('key:contains(NSPrivacyTracking) + false')).toHaveLength(1);
});

test('does not link ML Kit', () => {
  const scanner = reactNativeConfig.dependencies['react-native-vision-camera-barcode-scanner'];
  expect(scanner.platforms.ios).toBeNull();
});

test('excludes the device-only databases from backups', () => {
  const directory = readDatabaseDirectory('DEVICE_ONLY_DIRECTORY');
  expect(appDelegate).toMatch(new RegExp(`"${directory}"[^}]+isExcludedFromBackup = true`));
});

test('loads the development entry only in debug builds', () => {
  expect(appDelegate).toMatch(/#if DEBUG\n.*"dev\/phone\/index".*\n#else\n.*"jsbundle"/);
});

test('does not take its layout direction from the system language', () => {
  expect(appDelegate).toContain('allowRTL(false)');
});

describe('the Firebase settings build phase', () => {
  function runBuildPhase(configuration, envText) {
    const directory = mkdtempSync(join(tmpdir(), 'salsala-env-'));
    const envPath = join(directory, '.env');
    writeFileSync(envPath, envText);
    const result = spawnSync(resolveProjectPath('ios/check-firebase-settings.sh'), {
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        CONFIGURATION: configuration,
        SRCROOT: resolveProjectPath('ios'),
        ENVFILE: envPath,
      },
    });
    rmSync(directory, { recursive: true });
    return result;
  }

  test('fails a release with empty settings and names the first', () => {
    expect(runBuildPhase('Release', readText('.env.example'))).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('FIREBASE_PROJECT_ID'),
    });
  });

  test('passes a release with the example filled in', () => {
    const envText = readText('.env.example').replace(/=$/gm, '=value');
    expect(runBuildPhase('Release', envText).status).toBe(0);
  });

  test('passes a debug build without settings', () => {
    expect(runBuildPhase('Debug', '').status).toBe(0);
  });
});
