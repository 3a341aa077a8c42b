import * as z from 'zod';
import { MAX_ITEM_NAME_LENGTH, MAX_SORT_NAME_COUNT } from '../core/limits.js';
import { INVALID_ADDRESS_MESSAGE, isValidAddress } from '../geocoder/index.js';

export const sortRequestSchema = z.object({
  names: z.array(z.string().min(1).max(MAX_ITEM_NAME_LENGTH)).min(1).max(MAX_SORT_NAME_COUNT),
});

export const geocodeRequestSchema = z.object({
  address: z.custom(isValidAddress, INVALID_ADDRESS_MESSAGE),
});
