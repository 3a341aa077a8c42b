import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { decodeBuffer } from 'encoding-sniffer';
import { z } from 'zod';
import { isInServiceArea } from '../../../core/localities/index.js';
import { CHAINS } from '../../chains.js';

export const DEFAULT_OVERRIDES_PATH = fileURLToPath(
  new URL('../../branchOverrides.json', import.meta.url),
);

const BRANCH_ID_PATTERN = new RegExp(`^(${CHAINS.map(({ id }) => id).join('|')})-(0|[1-9]\\d*)$`);

const overrideSchema = z
  .strictObject({
    name: z.string(),
    address: z.string(),
    city: z.string(),
    lat: z.number(),
    lng: z.number(),
    isExcluded: z.boolean(),
  })
  .partial()
  .refine(
    ({ lat, lng }) =>
      lat === undefined ? lng === undefined : lng !== undefined && isInServiceArea({ lat, lng }),
    'lat and lng must both be given and lie in the service area',
  );

const overridesSchema = z.record(z.string().regex(BRANCH_ID_PATTERN), overrideSchema, {
  error: (issue) =>
    issue.code === 'invalid_key' ? 'expected a branch id such as rami-levy-7' : undefined,
});

/** Reads the operator's corrections, an object keyed by branch id. */
export async function readOverrides(path) {
  try {
    const text = decodeBuffer(await readFile(path), { defaultEncoding: 'utf-8' });
    return overridesSchema.parse(JSON.parse(text));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new Error(`Invalid overrides file ${path}: ${cause}`, { cause: error });
  }
}
