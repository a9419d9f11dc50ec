import { useEffect, useReducer } from 'react';
import { getStoreDate } from '../domain/time.js';
import { useRuntime } from '../providers/AccountProvider';
import { useStaff } from '../providers/StaffContext';

const TICK_MS = 1000;
const listeners = new Set();
let timer = null;

function subscribeToTicks(listener) {
  listeners.add(listener);
  timer ??= setInterval(() => listeners.forEach((notify) => notify()), TICK_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(timer);
    timer = null;
  };
}

/** Evaluates `getValue(serverNow)` each second and renders again only when its primitive result changes. */
export function useClockValue(getValue) {
  const { getNow } = useRuntime();
  const [, renderAgain] = useReducer((renderCount) => renderCount + 1, 0);
  const readValue = () => getValue(Math.floor(getNow() / TICK_MS) * TICK_MS);
  const value = readValue();
  useEffect(() => subscribeToTicks(() => readValue() !== value && renderAgain()));
  return value;
}

/** Server time, rounded down to `resolutionMs`. */
export function useNow(resolutionMs = TICK_MS) {
  return useClockValue((now) => now - (now % resolutionMs));
}

/** The current business date of the selected store. */
export function useToday() {
  const { store } = useStaff();
  return useClockValue((now) => getStoreDate(store, now));
}
