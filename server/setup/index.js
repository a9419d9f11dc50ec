import { z } from 'zod';
import { ACCESS } from '../../domain/permissions.js';
import { createChain } from './createChain.js';
import { createStore } from './createStore.js';

// The result is empty: the app reads the `serverTime` that accompanies every response.
const getServerTime = { access: ACCESS.staff, schema: z.object({}), handler: () => ({}) };

export const commands = { createChain, createStore };
export const queries = { getServerTime };
