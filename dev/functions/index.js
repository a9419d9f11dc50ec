import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../server/createFunctions.js';
import { createDevServices } from '../server/createDevServices.js';
import { createChainClock } from './createChainClock.js';
import { createHarnessFunction } from './createHarnessFunction.js';

const devServices = createDevServices(initializeApp());
const services = { ...devServices, clock: createChainClock() };

export const baize = { ...createFunctions(services), harness: createHarnessFunction(services) };
