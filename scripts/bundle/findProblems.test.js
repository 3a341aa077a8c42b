import { findBundleProblems, findCodegenProblems } from './findProblems.js';

const nativeLibraries = [
  { name: 'scanner', linkedPlatforms: ['android'] },
  { name: 'maps', linkedPlatforms: ['android', 'ios'], codegenName: 'MapsSpec' },
];

function checkModule(platform, path, source = '') {
  return findBundleProblems({ platform, nativeLibraries, modules: [{ path, source }] });
}

describe('findBundleProblems', () => {
  test('reports a module under dev/', () => {
    expect(checkModule('ios', 'dev/fakes/clock.js')).toEqual([
      expect.stringContaining('dev/fakes/clock.js'),
    ]);
  });

  test.each(['connectFirestoreEmulator(db)', "fetch('http://10.0.2.2:8080')"])(
    'reports a project module containing %s',
    (source) => {
      expect(checkModule('ios', 'src/sync.js', source)).toEqual([
        expect.stringContaining('src/sync.js'),
      ]);
    },
  );

  test("accepts the Firebase SDK's own emulator functions", () => {
    const source = 'function connectFirestoreEmulator() {}';
    expect(checkModule('ios', 'node_modules/firebase/lite.js', source)).toEqual([]);
  });

  test('reports a call that Hermes does not provide', () => {
    expect(checkModule('ios', 'core/basket.js', 'totals.toSorted(compare)')).toEqual([
      'core/basket.js calls .toSorted(), which Hermes does not provide',
    ]);
  });

  test('reports a native library only on the platform that does not link it', () => {
    const path = 'node_modules/scanner/index.js';
    expect(checkModule('ios', path)).toEqual([expect.stringContaining('scanner')]);
    expect(checkModule('android', path)).toEqual([]);
  });
});

describe('findCodegenProblems', () => {
  const checkPaths = (generatedPaths) =>
    findCodegenProblems({ platform: 'ios', nativeLibraries, generatedPaths });

  test('reports a specification without generated files', () => {
    expect(checkPaths(['OtherSpec.h'])).toEqual([expect.stringContaining('MapsSpec')]);
  });

  test('accepts a specification with generated files', () => {
    expect(checkPaths(['ReactCodegen/MapsSpecJSI.h'])).toEqual([]);
  });
});
