import { useRef, useState } from 'react';
import { useFeedback } from './useFeedback';

/** Returns `[runAction, isRunning]`. Calls made while an async `action` runs are ignored, and its failure is shown. */
export function useAction(action) {
  const { showError } = useFeedback();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) return;
    try {
      const result = action(...actionArguments);
      if (!result?.then) return;
      isRunningRef.current = true;
      setIsRunning(true);
      await result;
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
