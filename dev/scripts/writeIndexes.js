import fs from 'node:fs';
import { buildIndexes, INDEXES_PATH } from './support/buildIndexes.js';

fs.writeFileSync(INDEXES_PATH, `${JSON.stringify(await buildIndexes(), null, 2)}\n`);
