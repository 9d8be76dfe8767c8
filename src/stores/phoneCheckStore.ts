import { createStore, type StoreApi } from 'zustand';
import type { CheckOutcome, CheckResult } from '../services/about/checkReport';
import { createCheckRecord, PHONE_CHECKS } from '../services/about/phoneChecks';
import type { FaceModel } from '../types/project';
import type { Services } from '../types/services';

/** expo-gl reports nothing if it cannot create a context. */
const DRAW_TIMEOUT_MS = 45_000;

/** A model that the screen must draw, and the callbacks with which it reports the first frame. */
export interface DrawRequest {
  faceModel: FaceModel;
  onDrawn(): void;
  onFailure(error: unknown): void;
}

interface PhoneCheckState {
  results: readonly CheckResult[];
  drawRequest: DrawRequest | null;
  /** Runs every check, also after one has failed. Never rejects. */
  runChecks(signal: AbortSignal): Promise<void>;
}

const WAITING_RESULTS = PHONE_CHECKS.map(({ label }): CheckResult => ({
  label,
  status: 'waiting',
}));

/** Owns one visit to "Check this phone". */
export function createPhoneCheckStore(services: Services): StoreApi<PhoneCheckState> {
  return createStore<PhoneCheckState>()((set, get) => {
    function setOutcome(label: string, outcome: CheckOutcome): void {
      const replaceResult = (result: CheckResult): CheckResult =>
        result.label === label ? { label, ...outcome } : result;
      set({ results: get().results.map(replaceResult) });
    }

    function drawModel(faceModel: FaceModel): Promise<void> {
      let timer: ReturnType<typeof setTimeout>;
      return new Promise<void>((onDrawn, onFailure) => {
        const timeoutError = new Error(`No frame within timeoutMs=${DRAW_TIMEOUT_MS}`);
        timer = setTimeout(() => onFailure(timeoutError), DRAW_TIMEOUT_MS);
        set({ drawRequest: { faceModel, onDrawn, onFailure } });
      }).finally(() => clearTimeout(timer));
    }

    return {
      results: WAITING_RESULTS,
      drawRequest: null,

      async runChecks(signal) {
        set({ results: WAITING_RESULTS, drawRequest: null });
        signal.addEventListener('abort', () =>
          get().drawRequest?.onFailure(new Error('signal.aborted=true')),
        );
        const context = { services, signal, record: createCheckRecord(), drawModel };
        for (const { label, runCheck } of PHONE_CHECKS) {
          setOutcome(label, { status: 'running' });
          const startTimeMs = performance.now();
          const outcome = await runCheck(context).then(
            (detail) => ({ status: 'passed', detail: detail ?? '' }) as const,
            (cause: unknown) => ({ status: 'failed', cause }) as const,
          );
          if (signal.aborted) return;
          setOutcome(label, { ...outcome, durationMs: performance.now() - startTimeMs });
        }
      },
    };
  });
}
