import { createHash } from 'node:crypto';
import stringify from 'fast-json-stable-stringify';
import { logger } from 'firebase-functions';
import { z } from 'zod';
import { omitSecrets } from '../../domain/commands.js';
import { DomainError } from '../../domain/errors.js';
import { idSchema } from '../../domain/schemas.js';
import { DAY_MS } from '../../domain/time.js';
import { authorizeRequest, getChainId, listAuthorizationPaths } from './authorize.js';
import { createChainReader, runChainTransaction } from './chainDocuments.js';
import { parseInput, parseRequest } from './parseRequest.js';

const RESULT_RETENTION_MS = 90 * DAY_MS;
const envelopeSchema = z.object({ requestId: idSchema });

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

async function runOnce(baseContext, request, documents) {
  const { commandName, definition, input, arrivalTime } = request;
  const { auth, requestId } = baseContext;
  const resultPath = `commandResults/${requestId}`;
  const requestHash = hashRequest(auth.uid, commandName, input);
  const [now, stored, authorizationDocuments] = await Promise.all([
    arrivalTime,
    documents.get(resultPath),
    documents.getAll(listAuthorizationPaths(definition, auth, input)),
    documents.getAll(definition.listPrefetchPaths?.(input) ?? []),
  ]);
  if (stored) {
    if (stored.requestHash !== requestHash) {
      throw new DomainError('REQUEST_ID_REUSED', `requestId ${requestId} was used by another user or with other input`);
    }
    return { result: JSON.parse(stored.resultJson), followUps: [] };
  }

  const followUps = [];
  const context = {
    ...baseContext,
    now,
    ...authorizeRequest(definition, auth, input, authorizationDocuments),
    documents,
    auditDetails: {},
    afterCommit: (followUp) => followUps.push(followUp),
  };
  const result = (await definition.handler(context, input)) ?? {};
  writeAuditEntry(context, request);
  documents.create(resultPath, {
    requestHash,
    resultJson: JSON.stringify(result),
    expiresAt: new Date(now + RESULT_RETENTION_MS),
  });
  return { result, followUps };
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
  const { requestId } = parseInput(envelopeSchema, { requestId: data.requestId });
  const chainId = await getChainId(services, definition, auth, input);
  // A clock may answer asynchronously, so it is awaited together with the first read.
  const arrivalTime = services.clock.getTime(chainId);
  const baseContext = { services, auth, chainId, requestId };

  const { result, followUps } = await runChainTransaction(services.firestore, chainId, (documents) =>
    runOnce(baseContext, { commandName, definition, input, arrivalTime }, documents),
  );

  const now = await arrivalTime;
  const committedContext = { ...baseContext, now, documents: createChainReader(services.firestore, chainId) };
  const outcomes = await Promise.allSettled(followUps.map(async (followUp) => followUp(committedContext)));
  for (const { status, reason } of outcomes) {
    if (status === 'rejected') logger.error(`follow-up of ${commandName} failed (requestId=${requestId})`, reason);
  }
  const completedResult = await definition.complete?.(committedContext, input, result);
  return { result: completedResult ?? result, serverTime: now };
}
