/** The connection between one app and the emulators, which a test can cut. */
export function createFakeNetwork({ callFunction, setFirestoreOnline }) {
  const listeners = new Set();
  const commandsLosingReply = new Set();
  const replyPromises = [];
  let isOnline = true;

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
    /** Refuses new calls and waits for those in flight, whose timers would otherwise outlive the test. */
    close() {
      isOnline = false;
      return Promise.allSettled(replyPromises);
    },
    services: {
      async callFunction(name, data) {
        if (!isOnline) throw createNetworkError();
        replyPromises.push(callFunction(name, data));
        const reply = await replyPromises.at(-1);
        if (commandsLosingReply.delete(data.commandName)) throw createNetworkError();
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
