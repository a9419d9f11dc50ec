import { z } from 'zod';
import { ACCESS } from '../../domain/permissions.js';
import { createChain } from './createChain.js';
import { createStore } from './createStore.js';
import { getSetupProgress, skipSetup } from './setupProgress.js';
import { updateChain } from './updateChain.js';
import { updateStore } from './updateStore.js';

// The result is empty: the app reads the `serverTime` that accompanies every response.
const getServerTime = { access: ACCESS.staff, schema: z.object({}), handler: () => ({}) };

export const commands = { createChain, updateChain, createStore, updateStore, skipSetup };
export const queries = { getServerTime, getSetupProgress };
