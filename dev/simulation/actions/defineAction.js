const RECENT_COUNT = 6;

/** An action on one target, picked at random from `listTargets(view)`. */
export function defineAction(weight, listTargets, runOnTarget) {
  function runAction(view) {
    const target = view.random.pick(listTargets(view));
    return target && runOnTarget(view, target);
  }
  return { weight, runAction };
}

export function listMembers({ environment }) {
  return environment.members;
}

export function listGoods({ goods }) {
  return goods;
}

export function listSessions({ sessions }) {
  return sessions;
}

/** The store's latest acknowledged `commandName` entries. The few targets make devices collide on them. */
export function listRecent({ journal, store }, commandName) {
  return journal
    .listAcknowledged(commandName)
    .filter(({ input }) => input.storeId === store.id)
    .slice(-RECENT_COUNT);
}
