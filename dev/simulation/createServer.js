import { GrpcStatus } from 'firebase-admin/firestore';
import { DomainError } from '../../domain/errors.js';
import { getChainReference } from '../../server/core/chainDocuments.js';
import { refreshClaims } from '../../server/core/claims.js';
import { dispatchCommand } from '../../server/core/dispatchCommand.js';
import { dispatchQuery } from '../../server/core/dispatchQuery.js';
import { commands, queries } from '../../server/operations.js';

/**
 * The real dispatchers, in process. With `isReplayBroken` the server forgets each requestId before it handles it,
 * which the checks must notice.
 */
export function createServer({ environment: { services, chainId, clock }, journal, isReplayBroken }) {
  const acceptedRequests = [];
  const replyPromises = [];

  async function forgetRequest(requestId) {
    for (const collection of ['commandResults', 'auditLog']) {
      await getChainReference(services.firestore, chainId, `${collection}/${requestId}`).delete();
    }
  }

  async function executeCommand(request) {
    if (isReplayBroken) await forgetRequest(request.data.requestId);
    const response = await dispatchCommand({ services, commands }, request);
    journal.recordCommit(request.data.requestId);
    acceptedRequests.push(request);
    return response;
  }

  const functions = {
    executeCommand,
    executeQuery: (request) => dispatchQuery({ services, queries }, request),
    refreshClaims: async ({ auth }) => ({
      result: await refreshClaims(services, auth.uid),
      serverTime: clock.getTime(),
    }),
  };

  /** Requests and replies pass through JSON, and a crash becomes SERVER_ERROR, as in a callable. */
  async function runFunction(functionName, request) {
    try {
      return JSON.parse(JSON.stringify(await functions[functionName](JSON.parse(JSON.stringify(request)))));
    } catch (error) {
      if (error instanceof DomainError) throw error;
      // Firestore aborts a transaction that keeps losing its locks; the device sends the command again.
      if (error.code === GrpcStatus.ABORTED) journal.countFault('abortedTransaction');
      else journal.violations.add(`${request.data.commandName ?? functionName} crashed: ${error.stack}`);
      throw new DomainError('SERVER_ERROR', 'unexpected server error');
    }
  }

  return {
    acceptedRequests,
    handleRequest(functionName, request) {
      const replyPromise = runFunction(functionName, request);
      replyPromises.push(replyPromise);
      return replyPromise;
    },
    /** A request can outlast the app's timeout. */
    waitForRequests: () => Promise.allSettled(replyPromises.splice(0)),
  };
}
