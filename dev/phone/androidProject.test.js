import { existsSync, readdirSync } from 'node:fs';
import { SaxesParser } from 'saxes';
import { readDatabaseDirectory, readText, readXml, resolveProjectPath } from './projectFiles.js';

const MAIN = 'android/app/src/main';
const manifest = readXml(`${MAIN}/AndroidManifest.xml`);
const buildScript = readText('android/app/build.gradle');
const mainApplication = readText(`${MAIN}/java/app/salsala/MainApplication.kt`);
const mainPaths = readdirSync(resolveProjectPath(MAIN), { recursive: true });
const xmlPaths = mainPaths.filter((path) => path.endsWith('.xml'));

function listManifestNames(selector, { isRemoved }) {
  return manifest(selector)
    .toArray()
    .filter(({ attribs }) => (attribs['tools:node'] === 'remove') === isRemoved)
    .map(({ attribs }) => attribs['android:name'].split('.').at(-1));
}

test.each(xmlPaths)('%s is well-formed XML', (path) => {
  const parser = new SaxesParser({ xmlns: true });
  expect(() => parser.write(readText(`${MAIN}/${path}`)).close()).not.toThrow();
});

test('defines every resource that it refers to', () => {
  const xmlText = xmlPaths.map((path) => readText(`${MAIN}/${path}`)).join('\n');
  const undefinedReferences = [
    ...xmlText.matchAll(/@(color|drawable|mipmap|string|style|xml)\/(\w+)/g),
  ]
    // AppCompat defines the abc_ resources.
    .filter(([, , name]) => !name.startsWith('abc_'))
    .filter(([, type, name]) => !xmlText.includes(`<${type} name="${name}"`))
    .filter(([, type, name]) => !mainPaths.some((path) => path.match(`${type}.*\\b${name}\\.`)))
    .map(([reference]) => reference);
  expect(undefinedReferences).toEqual([]);
});

test('starts the component that index.js registers', () => {
  const { name } = JSON.parse(readText('app.json'));
  expect(readText(`${MAIN}/java/app/salsala/MainActivity.kt`)).toContain(`String = "${name}"`);
});

test("has the package's version", () => {
  expect(buildScript).toContain(`versionName "${JSON.parse(readText('package.json')).version}"`);
});

test('declares only the network, camera and foreground location permissions', () => {
  expect(listManifestNames('uses-permission', { isRemoved: false })).toEqual([
    'INTERNET',
    'CAMERA',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
  ]);
});

test("removes ML Kit's metrics upload components", () => {
  expect(listManifestNames('service, receiver', { isRemoved: true })).toEqual([
    'TransportBackendDiscovery',
    'JobInfoSchedulerService',
    'AlarmManagerSchedulerBroadcastReceiver',
  ]);
});

test.each([
  ['android:fullBackupContent', 'full-backup-content'],
  ['android:dataExtractionRules', 'cloud-backup'],
  ['android:dataExtractionRules', 'device-transfer'],
])('%s includes only the backed-up databases in %s', (attribute, section) => {
  const rules = readXml(`${MAIN}/res/${manifest('application').attr(attribute).slice(1)}.xml`);
  const includes = rules(`${section} > include`).toArray();
  expect(includes.map(({ attribs }) => attribs)).toEqual([
    { domain: 'database', path: readDatabaseDirectory('BACKED_UP_DIRECTORY') },
  ]);
});

test('loads the development entry only in debug builds', () => {
  expect(mainApplication).toContain('if (BuildConfig.DEBUG) "dev/phone/index" else "index"');
});

test('does not take its layout direction from the system language', () => {
  expect(mainApplication).toContain('allowRTL(this, false)');
});

test('supports right-to-left views', () => {
  expect(manifest('application').attr('android:supportsRtl')).toBe('true');
});

test('does not sign a release with the debug key', () => {
  expect(buildScript).toMatch(/release \{\s+signingConfig signingConfigs\.release/);
});

test('copies three installed Rubik fonts', () => {
  const fontPaths = [...buildScript.matchAll(/from "\$packageDirectory\/(.+)"/g)].map(([, path]) =>
    resolveProjectPath(`node_modules/@expo-google-fonts/rubik/${path}`),
  );
  expect(fontPaths.filter(existsSync)).toHaveLength(3);
});

test('uses the paths of the icon source in its adaptive icon', () => {
  const listPaths = (path, attribute) =>
    readXml(path)('path')
      .toArray()
      .map(({ attribs }) => attribs[attribute]);
  expect(listPaths(`${MAIN}/res/drawable/ic_launcher_foreground.xml`, 'android:pathData')).toEqual(
    listPaths('docs/images/icon.svg', 'd'),
  );
});
