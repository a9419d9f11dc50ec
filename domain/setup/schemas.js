import { z } from 'zod';
import { createIntegerSchema, idSchema, nameSchema } from '../schemas.js';
import { isTimezone } from '../time.js';

const chainShape = {
  name: nameSchema,
  country: z.string().regex(/^[A-Z]{2}$/),
  currency: z.string().regex(/^[A-Z]{3}$/),
};

export const createChainSchema = z.object({ chainId: idSchema, ownerName: nameSchema, ...chainShape });

export const updateChainSchema = z.object({
  ...chainShape,
  discountLimitPct: createIntegerSchema({ min: 0, max: 100 }),
});

export const createStoreSchema = z.object({
  name: nameSchema,
  openHour: createIntegerSchema({ min: 0, max: 23 }),
  timezone: z.string().min(1).max(60).refine(isTimezone, 'INVALID_VALUE'),
});

export const updateStoreSchema = createStoreSchema.extend({ storeId: idSchema, active: z.boolean() });
