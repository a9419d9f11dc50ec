import { useEffect, useMemo, useRef } from 'react';
import { buildSession } from '../../domain/sessions/session.js';
import { playHaptic } from '../../lib/services/haptics';
import { useStaff } from '../../providers/StaffContext';
import { useFeedback } from '../useFeedback';
import { useSession } from './useSession';
import { useSessionCommands } from './useSessionCommands';

/** Stands for a counter sale that has no goods yet. Nothing is stored for it, so leaving it leaves no empty bill. */
export const NEW_SALE_ID = 'new';

/** Returns the session's `resource` and `addGoods(goods)`, which starts a new sale and then calls `onCreated(sessionId)`. */
export function useOrder(sessionId, { onCreated }) {
  const { store, user } = useStaff();
  const { showError } = useFeedback();
  const commands = useSessionCommands();
  const resource = useSession(sessionId);
  const isNewSale = sessionId === NEW_SALE_ID;
  const emptySale = useMemo(
    () => buildSession({ id: NEW_SALE_ID, store, table: null, startedAt: 0, openedBy: user }),
    [store, user],
  );

  // Goods that are added before the screen has the new sale's id join that sale.
  const creationRef = useRef(null);
  useEffect(() => {
    creationRef.current = null;
  }, [sessionId]);

  async function addToNewSale(goods) {
    creationRef.current ??= commands.createRetailSession().catch((error) => {
      creationRef.current = null;
      throw error;
    });
    const session = await creationRef.current;
    await commands.addGoodsLine(session, goods);
    onCreated(session.id);
  }

  // It returns no promise: a control ignores presses while one is pending, and every tap or scan has to count.
  function addGoods(goods) {
    const addition = isNewSale ? addToNewSale(goods) : commands.addGoodsLine(resource.data, goods);
    addition.then(() => playHaptic('tap'), showError);
  }

  return { resource: isNewSale && resource.updatedAt ? { ...resource, data: emptySale } : resource, addGoods };
}
