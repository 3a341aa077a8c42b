// Measures the classifier on labelled names. See docs/categories.md for the file format.
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { Option, program } from 'commander';
import { classifyItem } from '../../core/classifier/classifyItem.js';
import { getPercent } from '../statistics.js';

const TEST_SPLIT_MODULUS = 3;

async function readRows(path) {
  const bytes = await readFile(path);
  const text = (path.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
  return text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => JSON.parse(line));
}

/** Assigns a third of the names to `test`, by a hash so that equal names share a split. */
function getSplit(name) {
  const [firstByte] = createHash('sha256').update(name).digest();
  return firstByte % TEST_SPLIT_MODULUS === 0 ? 'test' : 'development';
}

function evaluateRow({ name, category, accepted = [category], language = 'all' }) {
  const answer = classifyItem(name);
  return { name, accepted, language, ...answer, isCorrect: accepted.includes(answer.category) };
}

function summarizeResults(results) {
  const isCorrect = (result) => result.isCorrect;
  const isConfident = (result) => result.isConfident;
  return {
    rowCount: results.length,
    accuracyPercent: getPercent(results, isCorrect),
    confidentPercent: getPercent(results, isConfident),
    confidentPrecisionPercent: getPercent(results.filter(isConfident), isCorrect),
  };
}

async function evaluateFile(path, { split, errors: shouldListErrors }) {
  const results = (await readRows(path))
    .filter(({ name }) => split === 'all' || getSplit(name) === split)
    .map(evaluateRow);
  if (shouldListErrors) {
    for (const { name, accepted, category } of results.filter(({ isCorrect }) => !isCorrect)) {
      console.log(`${accepted.join('|')}\t${category}\t${name}`);
    }
  }
  for (const language of new Set(results.map((result) => result.language))) {
    const languageResults = results.filter((result) => result.language === language);
    console.log(JSON.stringify({ language, ...summarizeResults(languageResults) }));
  }
}

await program
  .argument('<path>', 'JSON Lines file of { name, category }, gzipped if it ends in .gz')
  .addOption(
    new Option('--split <name>', 'rows to use')
      .choices(['all', 'development', 'test'])
      .default('all'),
  )
  .option('--errors', 'list each wrong answer as expected, actual and name')
  .action(evaluateFile)
  .parseAsync();
