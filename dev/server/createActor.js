import { buildClaims } from '../../domain/staff/staffUser.js';
import { createChainReader, runChainTransaction } from '../../server/core/chainDocuments.js';
import { getStaffAccountPath, syncClaims } from '../../server/core/claims.js';
import { dispatchCommand } from '../../server/core/dispatchCommand.js';
import { dispatchQuery } from '../../server/core/dispatchQuery.js';
import { commands, queries } from '../../server/operations.js';
import { buildStaffUser } from '../../server/staff/buildStaffUser.js';
import { DEMO_PASSWORD } from '../settings.js';

/** Calls the real dispatchers in process as the account `{ uid, token }`. A refusal throws its DomainError. */
export function createActor(services, auth) {
  return {
    id: auth?.uid,
    auth,
    async execute(commandName, input, { requestId = services.generateId(), isFinalAttempt } = {}) {
      return (
        await dispatchCommand({ services, commands }, { auth, data: { commandName, requestId, input, isFinalAttempt } })
      ).result;
    },
    async query(queryName, input) {
      return (await dispatchQuery({ services, queries }, { auth, data: { queryName, input } })).result;
    },
  };
}

/** An actor whose token holds the user's current claims. */
export async function loadStaffActor(services, chainId, userId) {
  const user = await createChainReader(services.firestore, chainId).getRequired(`users/${userId}`);
  return {
    ...createActor(services, { uid: userId, token: buildClaims(chainId, user) }),
    name: user.name,
    email: user.email,
  };
}

function createAccount(services, { email, phone }) {
  return services.auth.createUser({ email, phoneNumber: phone, emailVerified: true, password: DEMO_PASSWORD });
}

export async function createOwnerActor(services, { email, phone, ...chainInput }) {
  const { uid } = await createAccount(services, { email, phone });
  await createActor(services, { uid, token: { email, email_verified: true } }).execute('createChain', chainInput);
  return loadStaffActor(services, chainInput.chainId, uid);
}

/** Adds a staff member as an accepted invitation leaves them, with DEMO_PASSWORD as their password. */
export async function createStaffActor(services, { chainId, roleId, ...profile }) {
  const { uid } = await createAccount(services, profile);
  const createdAt = await services.clock.getTime(chainId);
  await runChainTransaction(services.firestore, chainId, async (documents) => {
    const role = await documents.getRequired(`roles/${roleId}`);
    documents.create(`users/${uid}`, buildStaffUser({ ...profile, role, createdAt }));
    documents.create(getStaffAccountPath(uid), { chainId });
  });
  await syncClaims(services, chainId, uid);
  return loadStaffActor(services, chainId, uid);
}
