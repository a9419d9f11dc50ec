import { authorizeRequest, getChainId, listAuthorizationPaths } from './authorize.js';
import { createChainReader } from './chainDocuments.js';
import { parseRequest } from './parseRequest.js';

/** Runs a read-only query. A definition is `{ access, schema, handler }`, optionally with `maxBytes`. */
export async function dispatchQuery({ services, queries }, { auth, data }) {
  const { definition, input } = parseRequest(queries, data?.queryName, data?.input, auth);
  const chainId = await getChainId(services, definition, auth, input);
  const documents = createChainReader(services.firestore, chainId);
  const [now, authorizationDocuments] = await Promise.all([
    services.clock.getTime(chainId),
    documents.getAll(listAuthorizationPaths(definition, auth, input)),
  ]);
  const context = {
    services,
    auth,
    chainId,
    now,
    documents,
    ...authorizeRequest(definition, auth, input, authorizationDocuments),
  };
  return { result: (await definition.handler(context, input)) ?? {}, serverTime: now };
}
