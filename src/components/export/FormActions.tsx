import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { isSelectionValid, type ExportSelection } from '../../core/export/exportOptions';
import { AppText } from '../common/AppText';
import { NoticeCard } from '../common/NoticeCard';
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
  const isValid = isSelectionValid(selection);
  // A photo library cannot hold a 3D file.
  const savesToLibrary = selection.options.format !== 'glb';
  return (
    <>
      {!isValid && (
        <AppText role="alert" variant="small" color="errorText" align="center">
          This does not fit in 15 s. Choose less content.
        </AppText>
      )}
      {isValid && savesToLibrary && isPermissionDenied && (
        <NoticeCard tone="warning" message="To save it, let Facelet add to your photos.">
          <View style={styles.actions}>
            <PillButton
              label="Render to share only"
              variant="secondary"
              isCompact
              onPress={() => onRender(false)}
            />
            <PillButton label="Open Settings" variant="tertiary" isCompact onPress={openSettings} />
          </View>
        </NoticeCard>
      )}
      <PillButton
        label="Render"
        disabled={!isValid}
        isBusy={isBusy}
        onPress={() => onRender(savesToLibrary)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
