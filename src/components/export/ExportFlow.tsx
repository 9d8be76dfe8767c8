import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../constants/theme';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import { useServices } from '../../contexts/ServicesContext';
import {
  createInitialOptions,
  findOptionsError,
  findSpeechClip,
} from '../../core/export/exportOptions';
import { findFriend } from '../../core/projects/appearance';
import { getBundledClip, SPEECH_PHRASES } from '../../data/speechPhrases';
import { useAsyncResource } from '../../hooks/common/useAsyncResource';
import { useKeyboardOverlap } from '../../hooks/common/useKeyboardOverlap';
import { useExportStores } from '../../hooks/export/useExportStores';
import { usePreviewScene } from '../../hooks/export/usePreviewScene';
import { useSpeechClips } from '../../hooks/speech/useSpeechClips';
import { ContentError } from '../../services/export/exportErrors';
import { createStickers } from '../../services/export/stickerFiles';
import type { ExportOptions } from '../../types/export';
import type { ProjectRecord } from '../../types/project';
import { Screen } from '../common/Screen';
import { ClipPreview } from './ClipPreview';
import { ExportFooter } from './ExportFooter';
import { ExportForm } from './ExportForm';
import { ExportProgress } from './ExportProgress';
import type { FormatChoice } from './FormatControl';
import { FormScroller } from './FormScroller';
import { ResultMedia } from './ResultMedia';
import { ResultStatus } from './ResultStatus';
import { StickerSet } from './StickerSet';

interface ExportFlowProps {
  record: ProjectRecord;
  /** The angle to which the user has turned the head in the 3D Scene. */
  view: ExportOptions['view'];
  onBack: () => void;
}

/** Shows the options, then the progress, then the result. */
export function ExportFlow({ record, view, onBack }: ExportFlowProps): ReactElement {
  const { project } = record;
  const services = useServices();
  const friend = useProjectStore(({ records }) => findFriend(records, project));
  const { clips, lastPlayedClipId } = useSpeechClips(project.id);
  const initialClip =
    clips.find(({ id }) => id === lastPlayedClipId) ??
    getBundledClip(SPEECH_PHRASES[0].id, project.voiceId);
  const { draftStore, exportStore } = useExportStores(
    project.id,
    createInitialOptions(initialClip, {
      glassesOn: project.glassesOn,
      view,
      hasPhotoBackground: project.viewMode === 'photo' || null,
    }),
  );

  const { changeOptions, pickPicture, createDraft } = draftStore.getState();
  const options = useStore(draftStore, (state) => state.options);
  const picture = useStore(draftStore, (state) => state.picture);
  const speechClip = findSpeechClip(options, clips);
  const draft = createDraft({ options, picture, project, clips });
  const preview = usePreviewScene(project.id, draft);
  // A 3D model holds this face alone.
  const previewRecord: ProjectRecord =
    options.format === 'glb'
      ? { ...record, project: { ...project, friendId: null, viewMode: '3d' } }
      : record;
  const contentError =
    preview.status === 'failed' && preview.error instanceof ContentError ? preview.error : null;

  const [isStickerSetOpen, setIsStickerSetOpen] = useState(false);
  const stickers = useAsyncResource({
    operation: 'createStickers',
    key: project.id,
    isEnabled: isStickerSetOpen,
    loadValue: (signal) => createStickers(services, record, friend, signal),
  });

  const isRendering = useStore(
    exportStore,
    ({ phase }) => phase.status === 'rendering' || phase.status === 'saving',
  );
  const result = useStore(exportStore, ({ phase }) =>
    phase.status === 'finished' ? phase.result : null,
  );
  // Back cancels rendering and returns to the options.
  usePreventRemove(isRendering, exportStore.getState().discardExport);

  const contentRef = useRef<View>(null);
  const keyboardOverlap = useKeyboardOverlap(contentRef);

  const handleFormatChange = (format: FormatChoice): void => {
    setIsStickerSetOpen(format === 'stickers');
    if (format !== 'stickers') changeOptions({ format });
  };

  if (isStickerSetOpen) {
    return (
      <StickerSet
        project={project}
        stickers={stickers}
        onFormatChange={handleFormatChange}
        onBack={onBack}
      />
    );
  }
  return (
    <Screen
      title="Export"
      onBack={onBack}
      contentStyle={styles.screenContent}
      footer={
        <ExportFooter
          store={exportStore}
          draft={draft}
          errorMessage={findOptionsError(options, speechClip) ?? contentError?.userMessage ?? null}
        />
      }
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: keyboardOverlap }]}
      >
        <View style={styles.media}>
          {result && result.format !== 'glb' ? (
            <ResultMedia result={result} />
          ) : (
            <ClipPreview record={previewRecord} preview={preview} isPaused={isRendering} />
          )}
        </View>
        {isRendering || result ? (
          <View style={styles.status}>
            {result ? <ResultStatus result={result} /> : <ExportProgress store={exportStore} />}
          </View>
        ) : (
          <FormScroller isKeyboardOpen={keyboardOverlap > 0}>
            <ExportForm
              project={project}
              options={options}
              speechClip={speechClip}
              clips={clips}
              friendName={friend?.project.name}
              isNameSilent={preview.latestValue?.isNameSilent ?? false}
              onChange={changeOptions}
              onFormatChange={handleFormatChange}
              onPickPicture={pickPicture}
            />
          </FormScroller>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screenContent: { paddingHorizontal: 0 },
  content: { flex: 1, gap: spacing.sm },
  media: { flex: 1, marginHorizontal: spacing.gutter },
  status: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
