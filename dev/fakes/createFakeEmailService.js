/** Prints each message and keeps a recipient's latest in `devMessages/{address}`. */
export function createFakeEmailService(firestore, printLine) {
  return {
    async send({ to, subject, text }) {
      await firestore.doc(`devMessages/${to}`).set({ subject, text });
      printLine(`[e-mail] ${to}: ${text}`);
    },
  };
}
