import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { logError } from '../../services/common/logger';

interface ResourceOptions<Value> {
  /** The operation under which a failure is logged. */
  operation: string;
  /** Identifies the value: a new key aborts the current load and starts another. */
  key: string;
  /** False postpones loading and keeps a value that has loaded. */
  isEnabled?: boolean;
  loadValue(signal: AbortSignal): Promise<Value>;
  /** Called when a value is replaced, on unmount, and for the result of an aborted load. */
  disposeValue?(value: Value): void;
}

type SettledState<Value> = { status: 'ready'; value: Value } | { status: 'failed'; error: unknown };

export type AsyncResource<Value> = ({ status: 'loading' } | SettledState<Value>) & {
  /** The last value that has loaded, which belongs to an earlier key unless `status` is `ready`. */
  latestValue: Value | null;
  /** Loads the value again if `status` is `failed`. */
  retryLoad(): void;
};

/** Loads a value for a component. */
export function useAsyncResource<Value>(options: ResourceOptions<Value>): AsyncResource<Value> {
  const { key, isEnabled = true } = options;
  const [loaded, setLoaded] = useState<{ key: string; value: Value } | null>(null);
  const [failure, setFailure] = useState<{ key: string; error: unknown } | null>(null);
  const optionsRef = useRef(options);
  useLayoutEffect(() => {
    optionsRef.current = options;
  });

  if (failure && failure.key !== key) setFailure(null);
  const needsLoad = isEnabled && loaded?.key !== key && failure === null;
  useEffect(() => {
    if (!needsLoad) return undefined;
    const { operation, loadValue, disposeValue } = optionsRef.current;
    const controller = new AbortController();
    let isSettled = false;
    loadValue(controller.signal)
      .finally(() => (isSettled = true))
      .then(
        (value) => (controller.signal.aborted ? disposeValue?.(value) : setLoaded({ key, value })),
        (error: unknown) => {
          if (controller.signal.aborted) return;
          logError(operation, error);
          setFailure({ key, error });
        },
      );
    return () => {
      if (!isSettled) controller.abort();
    };
  }, [key, needsLoad]);

  useEffect(() => {
    const { disposeValue } = optionsRef.current;
    return () => void (loaded && disposeValue?.(loaded.value));
  }, [loaded]);

  const common = { latestValue: loaded && loaded.value, retryLoad: () => setFailure(null) };
  if (loaded?.key === key) return { ...common, status: 'ready', value: loaded.value };
  if (failure) return { ...common, status: 'failed', error: failure.error };
  return { ...common, status: 'loading' };
}
