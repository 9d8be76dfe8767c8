import { useRef, useState } from 'react';

/**
 * Returns `[run, isRunning]`. `run` calls `action` unless an earlier call is still pending, so a
 * double tap acts once.
 */
export function useExclusiveAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): [(...actionArguments: Arguments) => Promise<void>, boolean] {
  const isPendingRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runAction = async (...actionArguments: Arguments): Promise<void> => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } finally {
      isPendingRef.current = false;
      setIsRunning(false);
    }
  };
  return [runAction, isRunning];
}
