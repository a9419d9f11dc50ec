import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './createFunctions.js';
import { createBaseServices } from './services/createBaseServices.js';

export const baize = createFunctions(createBaseServices(initializeApp()));
