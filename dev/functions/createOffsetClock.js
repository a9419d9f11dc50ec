/** System time plus a per-chain offset, which tests set to move a chain through time. */
export function createOffsetClock(firestore) {
  return {
    async getTime(chainId) {
      const offsetMs = chainId ? (await firestore.doc(`devClocks/${chainId}`).get()).get('offsetMs') : 0;
      return Date.now() + (offsetMs ?? 0);
    },
    setOffset: (chainId, offsetMs) => firestore.doc(`devClocks/${chainId}`).set({ offsetMs }),
  };
}
