import { useEffect, useRef, type RefObject } from 'react';

/** Returns a ref that follows `isActive` and is false after unmount, for pending async work. */
export function useActiveRef(isActive: boolean): RefObject<boolean> {
  const isActiveRef = useRef(false);
  useEffect(() => {
    isActiveRef.current = isActive;
    return () => {
      isActiveRef.current = false;
    };
  }, [isActive]);
  return isActiveRef;
}
