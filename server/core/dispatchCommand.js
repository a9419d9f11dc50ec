import { createHash } from 'node:crypto';
import stringify from 'fast-json-stable-stringify';
import { z } from 'zod';
import { omitSecrets } from '../../domain/commands.js';
import { DomainError } from '../../domain/errors.js';
import { idSchema } from '../../domain/schemas.js';
import { DAY_MS } from '../../domain/time.js';
import { authorizeRequest, getChainId, listAuthorizationPaths } from './authorize.js';
import { createChainReader, runChainTransaction } from './chainDocuments.js';
import { parseInput, parseRequest } from './parseRequest.js';

const RESULT_RETENTION_MS = 90 * DAY_MS;
const envelopeSchema = z.object({ requestId: idSchema, isFinalAttempt: z.boolean().default(false) });

function hashRequest(userId, commandName, input) {
  return createHash('sha256')
    .update(stringify([userId, commandName, omitSecrets(input)]))
    .digest('hex');
}

function writeAuditEntry(context, { commandName, definition, input }) {
  context.documents.create(`auditLog/${context.requestId}`, {
    commandName,
    userId: context.auth.uid,
    userName: context.user?.name ?? null,
    storeId: input.storeId ?? null,
    sessionId: input.sessionId ?? context.auditDetails.sessionId ?? null,
    at: context.now,
    input: omitSecrets(definition.getAuditInput?.(input) ?? input),
    details: context.auditDetails,
  });
}

function getResultPath(requestId) {
  return `commandResults/${requestId}`;
}

function storeOutcome({ documents, requestId, now }, { requestHash }, outcome, { isRefusal = false } = {}) {
  const expiresAt = new Date(now + RESULT_RETENTION_MS);
  documents.create(getResultPath(requestId), {
    requestHash,
    isRefusal,
    resultJson: JSON.stringify(outcome),
    expiresAt,
  });
}

function replayOutcome(stored, { requestHash }) {
  if (stored.requestHash !== requestHash) {
    throw new DomainError('REQUEST_ID_REUSED', `requestId ${stored.id} was used by another user or with other input`);
  }
  const outcome = JSON.parse(stored.resultJson);
  if (stored.isRefusal) throw new DomainError(outcome.reason, outcome.message, outcome.values);
  return { result: outcome, followUps: [] };
}

async function runOnce(baseContext, request, documents) {
  const { definition, input } = request;
  const { auth, requestId } = baseContext;
  const [stored, authorizationDocuments] = await Promise.all([
    documents.get(getResultPath(requestId)),
    documents.getAll(listAuthorizationPaths(definition, auth, input)),
    documents.getAll(definition.listPrefetchPaths?.(input) ?? []),
  ]);
  if (stored) return replayOutcome(stored, request);

  const followUps = [];
  const context = {
    ...baseContext,
    ...authorizeRequest(definition, auth, input, authorizationDocuments),
    documents,
    auditDetails: {},
    afterCommit: (followUp) => followUps.push(followUp),
  };
  const result = (await definition.handler(context, input)) ?? {};
  writeAuditEntry(context, request);
  storeOutcome(context, request, result);
  return { result, followUps };
}

/**
 * The sender of a final attempt takes a refusal to mean that nothing happened. Storing it makes that true: an earlier
 * attempt that is still on its way gets the same refusal, and one that has just committed is replayed instead.
 */
async function runAttempt(baseContext, request) {
  const { services, chainId, requestId, now } = baseContext;
  try {
    return await runChainTransaction(services.firestore, chainId, (documents) =>
      runOnce(baseContext, request, documents),
    );
  } catch (error) {
    if (!request.isFinalAttempt || !(error instanceof DomainError) || error.reason === 'STALE_TOKEN') throw error;
    const { reason, message, values } = error;
    const earlierOutcome = await runChainTransaction(services.firestore, chainId, async (documents) => {
      const stored = await documents.get(getResultPath(requestId));
      if (!stored)
        storeOutcome({ documents, requestId, now }, request, { reason, message, values }, { isRefusal: true });
      return stored;
    });
    if (earlierOutcome) return replayOutcome(earlierOutcome, request);
    throw error;
  }
}

/**
 * Runs a command exactly once per `requestId`. A definition is `{ access, schema, handler }`, optionally with:
 * - `complete(context, input, result)`: idempotent work that runs after the commit and again on each replay.
 * - `listPrefetchPaths(input)`: documents that the handler will read, fetched in the transaction's first round trip.
 * - `maxBytes` and `getAuditInput(input)`: for large inputs.
 * `context.afterCommit(followUp)` is for work that may fail without failing the command, such as a notification.
 */
export async function dispatchCommand({ services, commands }, { auth, data }) {
  const commandName = data?.commandName;
  const { definition, input } = parseRequest(commands, commandName, data?.input, auth);
  const { requestId, isFinalAttempt } = parseInput(envelopeSchema, {
    requestId: data.requestId,
    isFinalAttempt: data.isFinalAttempt,
  });
  const chainId = await getChainId(services, definition, auth, input);
  const now = await services.clock.getTime(chainId);
  const baseContext = { services, auth, chainId, requestId, now };

  const requestHash = hashRequest(auth.uid, commandName, input);
  const request = { commandName, definition, input, requestHash, isFinalAttempt };
  const { result, followUps } = await runAttempt(baseContext, request);

  const committedContext = { ...baseContext, documents: createChainReader(services.firestore, chainId) };
  const outcomes = await Promise.allSettled(followUps.map(async (followUp) => followUp(committedContext)));
  for (const { status, reason } of outcomes) {
    if (status === 'rejected')
      services.logger.error(`follow-up of ${commandName} failed (requestId=${requestId})`, reason);
  }
  const completedResult = await definition.complete?.(committedContext, input, result);
  return { result: completedResult ?? result, serverTime: now };
}
