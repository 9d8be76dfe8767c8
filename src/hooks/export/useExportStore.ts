import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useProjectStoreApi } from '../../contexts/ProjectStoreContext';
import { useServices } from '../../contexts/ServicesContext';
import { EXPORT_FAILURE_MESSAGES } from '../../data/exportText';
import { playErrorHaptic } from '../../services/common/haptics';
import { showErrorToast, showToast } from '../../services/common/toast';
import { createExportStore, type ExportStore } from '../../stores/exportStore';
import type { ExportFailure } from '../../types/export';

function showFailure(failure: ExportFailure): void {
  const message = EXPORT_FAILURE_MESSAGES[failure];
  if (failure === 'cancelled') return showToast(message);
  playErrorHaptic();
  showErrorToast(message);
}

/** Returns a store that follows the app's state and discards its export on unmount. */
export function useExportStore(projectId: string): ExportStore {
  const services = useServices();
  const projectStore = useProjectStoreApi();
  const [store] = useState(() => createExportStore(services, projectStore, projectId, showFailure));

  useEffect(() => {
    const { setIsInBackground, discardExport } = store.getState();
    const subscription = AppState.addEventListener('change', (status) =>
      setIsInBackground(status === 'background'),
    );
    return () => {
      subscription.remove();
      void discardExport();
    };
  }, [store]);

  return store;
}
