import type { ReactElement } from 'react';
import { WebAssemblyUnavailableError } from '../../services/mediaWorker/errors';
import { LOCKDOWN_MODE_MESSAGE } from '../../services/mediaWorker/jobFailures';
import { InvalidLayoutError, PhotoDamagedError } from '../../services/model/errors';
import { PillButton } from '../common/PillButton';
import { StatusMessage } from '../common/StatusMessage';

/** The failures that a retry cannot resolve. */
const PERMANENT_FAILURES = [
  {
    type: PhotoDamagedError,
    message: 'The photo of this face is damaged. Make a new face from the original photo.',
  },
  { type: InvalidLayoutError, message: 'Tap Edit Points to fix the outlines.' },
  { type: WebAssemblyUnavailableError, message: LOCKDOWN_MODE_MESSAGE },
];

interface SceneFailureProps {
  error: unknown;
  onRetry: () => void;
}

export function SceneFailure({ error, onRetry }: SceneFailureProps): ReactElement {
  const permanentFailure = PERMANENT_FAILURES.find(({ type }) => error instanceof type);
  return (
    <StatusMessage
      hasGutter
      title="Could not show your 3D face"
      message={permanentFailure?.message ?? 'Nothing has been changed or removed.'}
    >
      {!permanentFailure && <PillButton label="Try again" onPress={onRetry} />}
    </StatusMessage>
  );
}
