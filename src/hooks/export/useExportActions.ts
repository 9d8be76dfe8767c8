import { useServices } from '../../contexts/ServicesContext';
import type { ExportSelection } from '../../core/export/exportOptions';
import { SHARE_FAILED_MESSAGE } from '../../data/exportText';
import { playSuccessHaptic } from '../../services/common/haptics';
import { showErrorToast } from '../../services/common/toast';
import type { ExportStore } from '../../stores/exportStore';
import { useExclusiveAction } from '../common/useExclusiveAction';

interface ExportActions {
  /** A result that is not saved to the library goes straight to the share sheet. */
  startExport(savesToLibrary: boolean): Promise<void>;
  isExporting: boolean;
  shareResult(): Promise<void>;
  isSharing: boolean;
}

export function useExportActions(store: ExportStore, selection: ExportSelection): ExportActions {
  const { shareFile } = useServices();

  const [shareResult, isSharing] = useExclusiveAction(async () => {
    const { result } = store.getState();
    if (result) await shareFile(result.file).catch(() => showErrorToast(SHARE_FAILED_MESSAGE));
  });

  const [startExport, isExporting] = useExclusiveAction(async (savesToLibrary: boolean) => {
    await store.getState().startExport(selection, { savesToLibrary });
    if (!store.getState().result) return;
    playSuccessHaptic();
    if (!savesToLibrary) void shareResult();
  });

  return { startExport, isExporting, shareResult, isSharing };
}
