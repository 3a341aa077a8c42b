import { fileURLToPath } from 'node:url';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { defineSecret, defineString } from 'firebase-functions/params';
import { FUNCTIONS_REGION } from '../core/region.js';
import { loadGeocoder } from '../geocoder/index.js';
import { createCallableHandler } from './createCallableHandler.js';
import { createRateLimiter } from './rateLimit/createRateLimiter.js';
import { RATE_LIMITS } from './rateLimit/rateLimits.js';
import { requestCategories } from './requestCategories.js';
import { geocodeRequestSchema, sortRequestSchema } from './requestSchemas.js';

const modelBaseUrl = defineString('MODEL_BASE_URL', {
  description: 'Base URL of an OpenAI-compatible API, without /chat/completions',
});
const modelName = defineString('MODEL_NAME', {
  description: 'A chat model that supports JSON Schema response formats',
});
const modelApiKey = defineSecret('MODEL_API_KEY');

const GAZETTEER_DIRECTORY = fileURLToPath(new URL('../geocoder/data', import.meta.url));

const RUNTIME_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  maxInstances: 5,
  concurrency: 40,
  timeoutSeconds: 20,
};

const firestore = getFirestore(initializeApp());

// Loaded on first use, because the instances of sortCategories run this module too.
let geocoder;

/** `{ names }` to `{ categories }`, in the same order and from the fixed set. */
export const sortCategories = onCall(
  { ...RUNTIME_OPTIONS, secrets: [modelApiKey] },
  createCallableHandler({
    schema: sortRequestSchema,
    rateLimiter: createRateLimiter({ firestore, ...RATE_LIMITS.sortCategories }),
    handleRequest: async ({ names }) => ({
      categories: await requestCategories(names, {
        baseUrl: modelBaseUrl.value(),
        modelName: modelName.value(),
        apiKey: modelApiKey.value(),
      }),
    }),
  }),
);

/** `{ address }` to `{ lat, lng, label, precision, ... }` or `{ notFound: true, candidates? }`. */
export const geocodeIsrael = onCall(
  RUNTIME_OPTIONS,
  createCallableHandler({
    schema: geocodeRequestSchema,
    rateLimiter: createRateLimiter({ firestore, ...RATE_LIMITS.geocodeIsrael }),
    handleRequest: ({ address }) => {
      geocoder ??= loadGeocoder(GAZETTEER_DIRECTORY);
      return geocoder.geocodeAddress(address);
    },
  }),
);
