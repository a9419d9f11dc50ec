import { bundles as en } from './en';
import { bundles as zh } from './zh';

/** One bundle per feature and language. They are merged, so each can add to `errors`, `commands` and `notifications`. */
export const LOCALE_BUNDLES = { en, zh };
