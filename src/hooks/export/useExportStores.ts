import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useProjectStoreApi } from '../../contexts/ProjectStoreContext';
import { useServices } from '../../contexts/ServicesContext';
import { showErrorToast } from '../../services/common/toast';
import { showExportFailure } from '../../services/export/showExportFailure';
import { createDraftStore, type DraftStore } from '../../stores/export/draftStore';
import { createExportStore, type ExportStore } from '../../stores/export/exportStore';
import type { ExportOptions } from '../../types/export';

/** Returns stores that follow the app's state and discard their work on unmount. */
export function useExportStores(
  projectId: string,
  initialOptions: ExportOptions,
): { draftStore: DraftStore; exportStore: ExportStore } {
  const services = useServices();
  const projectStore = useProjectStoreApi();
  const [stores] = useState(() => ({
    draftStore: createDraftStore(services, initialOptions, showErrorToast),
    exportStore: createExportStore(services, projectStore, projectId, showExportFailure),
  }));

  useEffect(() => {
    const { setIsInBackground, discardExport } = stores.exportStore.getState();
    const subscription = AppState.addEventListener('change', (status) =>
      setIsInBackground(status === 'background'),
    );
    return () => {
      subscription.remove();
      void discardExport();
      stores.draftStore.getState().cancelSynthesis();
    };
  }, [stores]);

  return stores;
}
