/** The connection between one app and the emulators, which a test can cut. */
export function createFakeNetwork({ callFunction, setFirestoreOnline }) {
  const listeners = new Set();
  const commandsLosingReply = new Set();
  const replyPromises = [];
  let isOnline = true;
  let isClosed = false;

  function createNetworkError() {
    return Object.assign(new Error('network request failed'), { code: 'functions/internal' });
  }

  async function setOnline(nextIsOnline) {
    isOnline = nextIsOnline;
    await setFirestoreOnline(isOnline);
    listeners.forEach((listener) => listener(isOnline));
  }

  return {
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    /** The server runs the next `commandName`, and the app sees a network failure. */
    loseNextReply: (commandName) => commandsLosingReply.add(commandName),
    /** Waits for the calls in flight and loses their replies, so that no request or timer outlives the test. */
    close() {
      isOnline = false;
      isClosed = true;
      return Promise.allSettled(replyPromises);
    },
    services: {
      async callFunction(name, data) {
        if (!isOnline) throw createNetworkError();
        replyPromises.push(callFunction(name, data));
        const reply = await replyPromises.at(-1);
        if (isClosed || commandsLosingReply.delete(data.commandName)) throw createNetworkError();
        return reply;
      },
      networkService: {
        subscribe(listener) {
          listeners.add(listener);
          listener(isOnline);
          return () => listeners.delete(listener);
        },
      },
    },
  };
}
