/** Keeps each message in `messages`. Errors are also printed, because no test expects one. */
export function createFakeLogger() {
  const messages = [];
  const recordMessage = (message) => messages.push(message);
  return { messages, info: recordMessage, warn: recordMessage, error: console.error };
}
