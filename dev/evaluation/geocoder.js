// Measures the geocoder on labelled addresses and on Stores files. See docs/geocoding.md.
import { readFile } from 'node:fs/promises';
import { Option, program } from 'commander';
import { isPhysicalStore } from '../../catalog/build/branches/storeText.js';
import { parseFeedFile } from '../../catalog/parse/parseFeed.js';
import { getDistanceMeters } from '../../core/geo.js';
import { loadGeocoder } from '../../geocoder/index.js';
import { getPercent } from '../statistics.js';
import { NEAR_DISTANCE_METERS, summarizeErrors } from './geocoderErrors.js';

const SAME_AREA_DISTANCE_METERS = 3000;
const SPLIT_REMAINDERS = { all: [0, 1], development: [0], test: [1] };

const { geocodeAddress, geocodeBranch } = loadGeocoder();

async function readJsonLines(path) {
  const lines = (await readFile(path, 'utf8')).trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

const selectSplit = (rows) =>
  rows.filter((row, index) => SPLIT_REMAINDERS[program.opts().split].includes(index % 2));

function printResults(summary, errors) {
  if (program.opts().errors) {
    errors.forEach((error) => console.log(JSON.stringify(error)));
  }
  console.log(JSON.stringify(summary));
}

async function evaluateAddresses(path) {
  const results = selectSplit(await readJsonLines(path))
    .map((row) => {
      const answer = geocodeAddress(row.address);
      const errorMeters = answer.notFound ? Infinity : getDistanceMeters(answer, row);
      return { address: row.address, label: answer.label, errorMeters };
    })
    .sort((first, second) => first.errorMeters - second.errorMeters);
  printResults(
    summarizeErrors(results.map((result) => result.errorMeters)),
    results.filter((result) => result.errorMeters > NEAR_DISTANCE_METERS),
  );
}

function isExpectedAnswer(row, answer) {
  if (row.expected !== 'found') {
    return row.expected === 'candidates' ? answer.candidates?.length > 1 : answer.notFound === true;
  }
  if (answer.notFound) {
    return false;
  }
  if (row.toleranceMeters) {
    return getDistanceMeters(answer, row) <= row.toleranceMeters;
  }
  return row.labelParts?.every((part) => answer.label.includes(part)) ?? answer.label === row.label;
}

async function evaluateTyped(path) {
  const results = selectSplit(await readJsonLines(path)).map((row) => {
    const answer = geocodeAddress(row.query);
    return { ...row, actualLabel: answer.label, isCorrect: isExpectedAnswer(row, answer) };
  });
  const summary = {};
  for (const expected of new Set(results.map((result) => result.expected))) {
    const group = results.filter((result) => result.expected === expected);
    summary[expected] = `${group.filter(({ isCorrect }) => isCorrect).length}/${group.length}`;
  }
  printResults(
    summary,
    results.filter(({ isCorrect }) => !isCorrect),
  );
}

async function evaluateStores(paths) {
  const feeds = await Promise.all(paths.map((path) => parseFeedFile(path)));
  const stores = feeds.flatMap((feed) => feed.records);
  const results = selectSplit(stores)
    .filter(isPhysicalStore)
    .map((store) => ({ store, position: geocodeBranch(store) }));
  const isPrecise = ({ position }) => position && position.precision !== 'locality';

  // Hiding a known city measures how often the inference from name and address is wrong.
  const inferences = results
    .filter(({ store, position }) => position && !['', '0'].includes(store.city))
    .map(({ store, position }) => ({ position, inferred: geocodeBranch({ ...store, city: '' }) }));
  const isWrong = ({ position, inferred }) =>
    inferred &&
    inferred.city !== position.city &&
    getDistanceMeters(inferred, position) > SAME_AREA_DISTANCE_METERS;
  const summary = {
    branchCount: results.length,
    geocodedPercent: getPercent(results, ({ position }) => position),
    streetOrBetterPercent: getPercent(results, isPrecise),
    hiddenCityGeocodedPercent: getPercent(inferences, ({ inferred }) => inferred),
    hiddenCityWrongPercent: getPercent(inferences, isWrong),
  };
  printResults(
    summary,
    results.filter((result) => !isPrecise(result)),
  );
}

program
  .addOption(
    new Option('--split <name>', 'rows to use: development is rows 1, 3, 5..., test the others')
      .choices(Object.keys(SPLIT_REMAINDERS))
      .default('all'),
  )
  .option('--errors', 'list each row that misses');
program
  .command('addresses <path>')
  .description('JSON Lines of { address, lat, lng }')
  .action(evaluateAddresses);
program
  .command('typed <path>')
  .description('JSON Lines of { query, expected } with a position or a label')
  .action(evaluateTyped);
program.command('stores <paths...>').description('Stores files').action(evaluateStores);
await program.parseAsync();
