import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import OpenAI from 'openai';
import { coerceCategory } from '../core/categories.js';
import { splitIntoBatches } from '../core/splitIntoBatches.js';
import { createCategoryPrompt } from './categoryPrompt.js';

// Leaves 3 s of the app's 15 s timeout for the network and the rate limiter.
const MODEL_TIMEOUT_MS = 12_000;

// A model writes its answer serially and loses count in a long one, so short batches run in parallel.
const MODEL_BATCH_SIZE = 40;

// A category costs about 4 tokens. The rest is headroom for a model that reasons first.
const MAX_COMPLETION_TOKENS = 4096;

/** Logs a failure and returns its error. `message` must not quote the model, which may echo names. */
function reportFailure(code, message) {
  logger.warn(message, { code });
  return new HttpsError(code, message);
}

async function requestCompletion(names, { baseUrl, modelName, apiKey, timeoutMs }) {
  // At the debug level, which OPENAI_LOG can select, the client would log request bodies.
  const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0, logLevel: 'off' });
  // The client's own timeout option stops counting when the response headers arrive.
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await client.chat.completions.create(
      {
        model: modelName,
        max_completion_tokens: MAX_COMPLETION_TOKENS,
        ...createCategoryPrompt(names),
      },
      { signal },
    );
  } catch (error) {
    if (signal.aborted) {
      throw reportFailure('deadline-exceeded', `The model did not answer within ${timeoutMs} ms.`);
    }
    const cause = error.status ? `HTTP status ${error.status}` : 'no readable response';
    throw reportFailure('unavailable', `The model request failed with ${cause}.`);
  }
}

function parseCategories(content) {
  try {
    return JSON.parse(content).categories;
  } catch {
    return null;
  }
}

function readCategories(completion, expectedCount) {
  const choice = completion?.choices?.[0];
  if (choice?.message?.refusal || choice?.finish_reason === 'content_filter') {
    throw reportFailure('internal', 'The model refused to answer.');
  }
  const categories = parseCategories(choice?.message?.content);
  if (!Array.isArray(categories)) {
    throw reportFailure('internal', 'The model did not answer with a JSON array of categories.');
  }
  if (categories.length !== expectedCount) {
    throw reportFailure(
      'internal',
      `The model answered ${categories.length} categories for ${expectedCount} names.`,
    );
  }
  return categories.map(coerceCategory);
}

/** Asks the model for one category of the fixed set for each name. Rejects with an `HttpsError`. */
export async function requestCategories(
  names,
  { baseUrl, modelName, apiKey, timeoutMs = MODEL_TIMEOUT_MS },
) {
  // Without this check, an empty baseUrl would send the key and the names to the client's default host.
  const settings = { MODEL_BASE_URL: baseUrl, MODEL_NAME: modelName, MODEL_API_KEY: apiKey };
  for (const [settingName, value] of Object.entries(settings)) {
    if (!value?.trim()) {
      throw reportFailure('failed-precondition', `${settingName} is not set.`);
    }
  }
  const answers = await Promise.all(
    splitIntoBatches(names, MODEL_BATCH_SIZE).map(async (batch) => {
      const completion = await requestCompletion(batch, { baseUrl, modelName, apiKey, timeoutMs });
      return readCategories(completion, batch.length);
    }),
  );
  return answers.flat();
}
