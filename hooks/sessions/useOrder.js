import { useMemo, useRef } from 'react';
import { buildSession } from '../../domain/sessions/session.js';
import { playHaptic } from '../../lib/services/haptics';
import { useStaff } from '../../providers/StaffContext';
import { useSession } from './useSession';
import { useSessionCommands } from './useSessionCommands';

/** Stands for a counter sale that has no goods yet. Nothing is stored for it, so leaving it leaves no empty bill. */
export const NEW_SALE_ID = 'new';

/** Returns the session's `resource` and `addGoods(goods)`, which starts a new sale and then calls `onCreated(sessionId)`. */
export function useOrder(sessionId, { onCreated }) {
  const { store, user } = useStaff();
  const commands = useSessionCommands();
  const resource = useSession(sessionId);
  const creationRef = useRef(null);
  const emptySale = useMemo(
    () => buildSession({ id: NEW_SALE_ID, store, table: null, startedAt: 0, openedBy: user }),
    [store, user],
  );

  // Goods that are scanned while the sale is being stored join the same sale.
  async function addToNewSale(goods) {
    creationRef.current ??= commands.createRetailSession();
    try {
      const session = await creationRef.current;
      await commands.addGoodsLine(session, goods);
      onCreated(session.id);
    } finally {
      creationRef.current = null;
    }
  }

  const isNewSale = sessionId === NEW_SALE_ID;
  async function addGoods(goods) {
    await (isNewSale ? addToNewSale(goods) : commands.addGoodsLine(resource.data, goods));
    playHaptic('tap');
  }
  return { resource: isNewSale && resource.updatedAt ? { ...resource, data: emptySale } : resource, addGoods };
}
