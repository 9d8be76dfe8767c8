import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { isSelectionValid, type ExportSelection } from '../../core/export/exportOptions';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import { AlertText } from '../common/AlertText';
import { OptionRow } from '../common/OptionRow';
import { PillButton } from '../common/PillButton';

interface FormActionsProps {
  selection: ExportSelection;
  isPermissionDenied: boolean;
  isBusy: boolean;
  onRender: (savesToLibrary: boolean) => void;
}

export function FormActions({
  selection,
  isPermissionDenied,
  isBusy,
  onRender,
}: FormActionsProps): ReactElement {
  const { openSettings } = useServices();
  const isCompact = useIsCompactHeight();
  const isValid = isSelectionValid(selection);
  // A photo library cannot hold a 3D file.
  const savesToLibrary = selection.options.format !== 'glb';
  return (
    <>
      {!isValid && (
        <AlertText
          color="errorText"
          align="center"
          message="This does not fit in 15 s. Choose less content."
        />
      )}
      {isValid && savesToLibrary && isPermissionDenied && (
        <>
          <OptionRow
            icon="cog-outline"
            label="Open Settings"
            description="Allow saving to your photos."
            trailingIcon="chevron-right"
            onPress={openSettings}
          />
          <PillButton
            label="Render to share only"
            variant="secondary"
            isCompact
            onPress={() => onRender(false)}
          />
        </>
      )}
      <PillButton
        label="Render"
        isCompact={isCompact}
        disabled={!isValid}
        isBusy={isBusy}
        onPress={() => onRender(savesToLibrary)}
      />
    </>
  );
}
