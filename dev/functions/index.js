import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../server/createFunctions.js';
import { createDevServices } from '../server/createDevServices.js';
import { createHarnessFunction } from './createHarnessFunction.js';
import { createOffsetClock } from './createOffsetClock.js';

const devServices = createDevServices(initializeApp());
const services = { ...devServices, clock: createOffsetClock() };

export const baize = { ...createFunctions(services), harness: createHarnessFunction(services) };
