import { InvalidArgumentError, Option, program } from 'commander';
import path from 'node:path';
import pLimit from 'p-limit';
import { addFeedOptions, getClockOffsetMs } from '../backend/feedOptions.js';
import { findDevBackend, startBackend } from '../backend/startBackend.js';
import { PROJECT_ROOT } from '../paths.js';
import { startPreviewBuild } from '../preview/server/startPreviewBuild.js';
import { runCommand } from '../runCommand.js';
import { createSceneRunner } from './createSceneRunner.js';
import { launchChromium } from './driver/launchChromium.js';
import { DEFAULT_VIEWPORT } from './driver/openPhone.js';
import { loadScenes } from './loadScenes.js';
import { writeContactSheets } from './writeContactSheets.js';

const LANGUAGES = ['he', 'en'];
const COLOR_SCHEMES = ['light', 'dark'];
const CONCURRENT_SCENE_COUNT = 2;
const MAX_ERROR_LENGTH = 1200;

function parsePositiveNumber(text) {
  if (!(Number(text) > 0)) {
    throw new InvalidArgumentError('Expected a positive number.');
  }
  return Number(text);
}

addFeedOptions(program)
  .name('npm run screenshots --')
  .argument('[names...]', 'capture only scenes whose name contains one of these')
  .addOption(new Option('--language <code>', 'one language').choices(LANGUAGES))
  .addOption(new Option('--scheme <name>', 'one colour scheme').choices(COLOR_SCHEMES))
  .option('--width <points>', 'screen width', parsePositiveNumber, DEFAULT_VIEWPORT.width)
  .option('--text-scale <factor>', 'system text size', parsePositiveNumber, 1)
  .option('--sheet <name>', 'also tile the images into sheets/<name>-1.png and on')
  .option('--output <directory>', 'default: screenshots/, or a subdirectory for another size')
  .addOption(
    new Option('--reuse-backend', 'use the emulators of a running `npm run dev`').conflicts(
      'feeds',
    ),
  )
  .parse();

function getOutputDirectory({ output, width, textScale }) {
  const isDefaultSize = width === DEFAULT_VIEWPORT.width && textScale === 1;
  const subdirectory = isDefaultSize ? '' : `width-${width}-text-${textScale}`;
  return output ?? path.join(PROJECT_ROOT, 'screenshots', subdirectory);
}

function printResult(title, { imagePaths, errors }) {
  console.log(`${errors.length > 0 ? 'FAIL' : 'ok  '} ${title}`);
  if (errors.length > 0) {
    new Set(errors).forEach((error) => console.log(error.slice(0, MAX_ERROR_LENGTH)));
    imagePaths.forEach((imagePath) => console.log(`See ${imagePath}`));
  }
}

await runCommand(async ({ startService, signal }) => {
  const options = program.opts();
  const { scenes, loadErrors } = await loadScenes(program.args);
  loadErrors.forEach((message) => console.error(message));
  if (scenes.length === 0) {
    throw new Error(`No scene's name contains ${program.args.join(' or ')}.`);
  }

  const [{ browser }, preview, backend] = await Promise.all([
    startService(launchChromium().then((value) => ({ browser: value, stop: () => value.close() }))),
    startService(startPreviewBuild()),
    options.reuseBackend
      ? findDevBackend()
      : startService(
          startBackend({ feedDirectory: options.feeds, asOf: options.asOf, signal, isQuiet: true }),
        ),
  ]);

  const outputDirectory = getOutputDirectory(options);
  const { width, textScale } = options;
  const height = Math.round((width * DEFAULT_VIEWPORT.height) / DEFAULT_VIEWPORT.width);
  const runScene = createSceneRunner({
    phoneOptions: {
      browser,
      previewUrl: preview.url,
      backend: backend.address,
      viewport: { width, height },
      textScale,
    },
    clockOffsetMs: getClockOffsetMs(options.asOf),
    colorSchemes: options.scheme ? [options.scheme] : COLOR_SCHEMES,
    outputDirectory,
  });

  const languages = options.language ? [options.language] : LANGUAGES;
  const runs = scenes.flatMap((scene) => languages.map((language) => ({ scene, language })));
  const results = await pLimit(CONCURRENT_SCENE_COUNT).map(runs, async ({ scene, language }) => {
    const result = await runScene(scene, language);
    printResult(`${scene.name} (${language})`, result);
    return result;
  });

  const imagePaths = results.flatMap((result) => result.imagePaths);
  console.log(`Wrote ${imagePaths.length} images to ${outputDirectory}`);
  if (options.sheet) {
    const pathPrefix = path.join(outputDirectory, 'sheets', options.sheet);
    console.log((await writeContactSheets({ browser, imagePaths, width, pathPrefix })).join('\n'));
  }

  const failureCount = results.filter(({ errors }) => errors.length > 0).length + loadErrors.length;
  if (failureCount > 0) {
    throw new Error(`Failures: ${failureCount}.`);
  }
});
