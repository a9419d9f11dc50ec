/** The second parameter is the result of the command that filed the request. */
export function decideRequest(chain, { requestId }, decision = 'approved', actor = chain.manager) {
  return actor.execute('reviewRequest', { storeId: chain.storeId, requestId, decision });
}

export function withdrawRequest(chain, { requestId }, actor = chain.coach) {
  return actor.execute('withdrawRequest', { storeId: chain.storeId, requestId });
}
