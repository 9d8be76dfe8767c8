import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import { playSuccessHaptic } from '../../services/common/haptics';
import type { ExportDraft } from '../../stores/export/draftStore';
import type { ExportStore } from '../../stores/export/exportStore';
import { PillButton } from '../common/PillButton';
import { FormActions } from './FormActions';

interface ExportFooterProps {
  store: ExportStore;
  draft: ExportDraft;
  /** Why `draft` cannot be rendered. */
  errorMessage: string | null;
}

/** The buttons of the export's current phase. */
export function ExportFooter({ store, draft, errorMessage }: ExportFooterProps): ReactElement {
  const isCompact = useIsCompactHeight();
  const { startExport, shareResult, discardExport } = store.getState();
  const status = useStore(store, ({ phase }) => phase.status);
  const isPermissionDenied = useStore(
    store,
    ({ phase }) => phase.status === 'failed' && phase.failure === 'permissionDenied',
  );

  const handleRender = async (savesToLibrary: boolean): Promise<void> => {
    if (!(await startExport(draft, { savesToLibrary }))) return;
    playSuccessHaptic();
    if (!savesToLibrary) await shareResult();
  };

  if (status === 'rendering' || status === 'saving') {
    return (
      <PillButton
        key="cancel"
        label="Cancel"
        variant="secondary"
        isCompact={isCompact}
        disabled={status === 'saving'}
        onPress={discardExport}
      />
    );
  }
  if (status === 'finished') {
    return (
      <>
        <PillButton
          label="Share"
          icon="share-variant"
          isCompact={isCompact}
          onPress={shareResult}
        />
        <PillButton
          label="Make another"
          variant="secondary"
          isCompact={isCompact}
          onPress={discardExport}
        />
      </>
    );
  }
  return (
    <FormActions
      format={draft.options.format}
      errorMessage={errorMessage}
      isPermissionDenied={isPermissionDenied}
      onRender={(savesToLibrary) => void handleRender(savesToLibrary)}
    />
  );
}
