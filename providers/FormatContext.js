import { createContext } from 'react';

/** The `{ currency, timezone }` in which amounts and instants are shown. */
export const FormatContext = createContext({ currency: 'USD', timezone: 'UTC' });
