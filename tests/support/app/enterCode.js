import { screen } from '@testing-library/react-native';
import { readLastCode } from '../accountFixtures';
import { callHarness } from './createTestChain';
import { typeInto } from './interactions';

// Sent messages are top-level documents, so reading one needs no chain.
const documents = { get: (path) => callHarness('getDocument', { path }) };

/** Waits for the code field and types the code that was sent to `identifier`. */
export async function enterCode(identifier) {
  await screen.findByLabelText('Six-digit code');
  await typeInto('Six-digit code', await readLastCode({ documents }, identifier));
}
