/** Prints each message and keeps a recipient's latest in `devMessages/{phone}`. */
export function createFakeSmsService(firestore, printLine) {
  return {
    isConfigured: () => true,
    async send({ to, text }) {
      await firestore.doc(`devMessages/${to}`).set({ text });
      printLine(`[sms] ${to}: ${text}`);
    },
  };
}
