import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { colors, spacing } from '../../constants/theme';
import { createInitialOptions, resolveSelection } from '../../core/export/exportOptions';
import { SPEECH_PHRASES } from '../../data/speechPhrases';
import { useExportActions } from '../../hooks/export/useExportActions';
import { useExportPreview } from '../../hooks/export/useExportPreview';
import { useExportStore } from '../../hooks/export/useExportStore';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import { useSpeechClips } from '../../hooks/speech/useSpeechClips';
import type { ExportOptions } from '../../types/export';
import type { Project } from '../../types/project';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ExportForm } from './ExportForm';
import { ExportPreview } from './ExportPreview';
import { ExportProgress } from './ExportProgress';
import { ExportStage } from './ExportStage';
import { FormActions } from './FormActions';
import { ResultStatus } from './ResultStatus';
import { ResultVideo } from './ResultVideo';

interface ExportFlowProps {
  project: Project;
  onBack: () => void;
}

/** Shows the options, then the progress, then the result. */
export function ExportFlow({ project, onBack }: ExportFlowProps): ReactElement {
  const isCompact = useIsCompactHeight();
  const { clips, lastPlayedClipId } = useSpeechClips(project.id);
  const [options, setOptions] = useState(() =>
    createInitialOptions(
      clips.find(({ id }) => id === lastPlayedClipId) ?? SPEECH_PHRASES[0],
      project.glassesOn,
    ),
  );
  const selection = resolveSelection(options, clips);
  const previewImage = useExportPreview(project.id, options);

  const store = useExportStore(project.id);
  const { discardExport } = store.getState();
  const actions = useExportActions(store, selection);
  const isRendering = useStore(store, (state) => state.isRendering);
  const result = useStore(store, (state) => state.result);
  const isPermissionDenied = useStore(store, (state) => state.isPermissionDenied);

  // Back cancels rendering and returns to the options.
  usePreventRemove(isRendering, discardExport);

  const handleChange = (changes: Partial<ExportOptions>): void =>
    setOptions((previous) => ({ ...previous, ...changes }));

  if (isRendering) {
    return (
      <Screen
        title="Export"
        onBack={onBack}
        footer={
          <DoubleTapGuard key="progress">
            <PillButton
              label="Cancel"
              variant="secondary"
              isCompact={isCompact}
              onPress={discardExport}
            />
          </DoubleTapGuard>
        }
      >
        <ExportStage
          renderMedia={(style) => (
            <ExportPreview image={previewImage} options={options} style={style} />
          )}
        >
          <ExportProgress store={store} />
        </ExportStage>
      </Screen>
    );
  }

  if (result) {
    const { format, file } = result;
    const image = format === 'glb' ? previewImage : { uri: file.uri, isLoading: false };
    return (
      <Screen
        title="Export"
        onBack={onBack}
        footer={
          <DoubleTapGuard key="result">
            <PillButton
              label="Share"
              icon="share-variant"
              isCompact={isCompact}
              isBusy={actions.isSharing}
              onPress={actions.shareResult}
            />
            <PillButton
              label="Make another"
              variant="secondary"
              isCompact={isCompact}
              onPress={discardExport}
            />
          </DoubleTapGuard>
        }
      >
        <ExportStage
          renderMedia={(style) =>
            format === 'mp4' ? (
              <ResultVideo uri={file.uri} style={style} />
            ) : (
              <ExportPreview image={image} options={options} style={style} />
            )
          }
        >
          <ResultStatus result={result} />
        </ExportStage>
      </Screen>
    );
  }

  return (
    <Screen
      title="Export"
      onBack={onBack}
      contentStyle={styles.content}
      footer={
        <DoubleTapGuard key="form">
          <FormActions
            selection={selection}
            isPermissionDenied={isPermissionDenied}
            isBusy={actions.isExporting}
            onRender={actions.startExport}
          />
        </DoubleTapGuard>
      }
    >
      {!isCompact && (
        <ExportPreview image={previewImage} options={options} style={styles.pinnedPreview} />
      )}
      <ScrollView contentContainerStyle={styles.form}>
        {isCompact && (
          <ExportPreview image={previewImage} options={options} style={styles.scrollingPreview} />
        )}
        <ExportForm selection={selection} clips={clips} onChange={handleChange} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, borderBottomWidth: 1, borderBottomColor: colors.border },
  pinnedPreview: { height: '30%', marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  scrollingPreview: { height: 140 },
  form: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
