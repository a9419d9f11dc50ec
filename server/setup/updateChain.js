import { DomainError } from '../../domain/errors.js';
import { ACCESS } from '../../domain/permissions.js';
import { queryLedgerEntries } from '../../domain/queries/core.js';
import { updateChainSchema } from '../../domain/setup/schemas.js';

async function handleUpdateChain({ documents, chain }, fields) {
  if (fields.currency !== chain.currency) {
    const [entry] = await documents.list({ ...queryLedgerEntries({}), limit: 1 });
    if (entry) {
      throw new DomainError('CURRENCY_IN_USE', `the ledger has entries in ${chain.currency}`, { field: 'currency' });
    }
  }
  documents.update('', fields);
}

export const updateChain = { access: ACCESS.owner, schema: updateChainSchema, handler: handleUpdateChain };
