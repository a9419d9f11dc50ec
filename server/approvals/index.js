import { reviewRequest } from './reviewRequest.js';

export const commands = { reviewRequest };
