import * as z from 'zod';
import { MAX_ADDRESS_LENGTH, MAX_ITEM_NAME_LENGTH, MAX_SORT_NAME_COUNT } from '../core/limits.js';

export const sortRequestSchema = z.object({
  names: z.array(z.string().min(1).max(MAX_ITEM_NAME_LENGTH)).min(1).max(MAX_SORT_NAME_COUNT),
});

export const geocodeRequestSchema = z.object({
  address: z.string().min(1).max(MAX_ADDRESS_LENGTH),
});
