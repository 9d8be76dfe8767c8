import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import type { ExportFormat } from '../../types/export';
import { AlertText } from '../common/AlertText';
import { Chip } from '../common/Chip';
import { PillButton } from '../common/PillButton';

interface FormActionsProps {
  format: ExportFormat;
  /** Why the selection cannot be rendered. */
  errorMessage: string | null;
  isPermissionDenied: boolean;
  onRender: (savesToLibrary: boolean) => void;
}

export function FormActions({
  format,
  errorMessage,
  isPermissionDenied,
  onRender,
}: FormActionsProps): ReactElement {
  const { openSettings } = useServices();
  const isCompact = useIsCompactHeight();
  // A photo library cannot hold a 3D file.
  const savesToLibrary = format !== 'glb';
  return (
    <>
      {errorMessage !== null && (
        <AlertText color="errorText" align="center" message={errorMessage} />
      )}
      {errorMessage === null && savesToLibrary && isPermissionDenied && (
        <View style={styles.row}>
          <Chip role="button" label="Open Settings" onPress={openSettings} style={styles.chip} />
          <Chip
            role="button"
            label="Render to share only"
            onPress={() => onRender(false)}
            style={styles.chip}
          />
        </View>
      )}
      <PillButton
        label="Render"
        isCompact={isCompact}
        disabled={errorMessage !== null}
        onPress={() => onRender(savesToLibrary)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  chip: { flexGrow: 1 },
});
