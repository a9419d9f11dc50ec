import { reviewRequest } from './reviewRequest.js';
import { withdrawRequest } from './withdrawRequest.js';

export const commands = { reviewRequest, withdrawRequest };
