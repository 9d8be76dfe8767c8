import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import type { CheckResult } from '../../services/about/checkReport';
import { createPhoneCheckStore, type DrawRequest } from '../../stores/phoneCheckStore';

interface PhoneCheck {
  results: readonly CheckResult[];
  drawRequest: DrawRequest | null;
  repeatChecks(): void;
}

/** Runs the checks on mount, and cancels them on unmount. */
export function usePhoneCheck(): PhoneCheck {
  const services = useServices();
  const [store] = useState(() => createPhoneCheckStore(services));
  const [runCount, setRunCount] = useState(0);
  const { results, drawRequest } = useStore(store);

  useEffect(() => {
    const controller = new AbortController();
    void store.getState().runChecks(controller.signal);
    return () => controller.abort();
  }, [runCount, store]);

  return { results, drawRequest, repeatChecks: () => setRunCount(runCount + 1) };
}
