/** The connection between one app and the emulators, which a test can cut. */
export function createFakeNetwork({ callFunction, setFirestoreOnline }) {
  const listeners = new Set();
  const commandsLosingReply = new Set();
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
    services: {
      async callFunction(name, data) {
        if (!isOnline) throw createNetworkError();
        const reply = await callFunction(name, data);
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
