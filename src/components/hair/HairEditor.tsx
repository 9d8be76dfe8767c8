import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CarouselRef } from 'react-native-reanimated-carousel';
import { DEFAULT_HAIR_PLACEMENT } from '../../constants/hair';
import { spacing } from '../../constants/theme';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import { formatCssColor, selectHairColor } from '../../core/hair/hairColor';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import { useHairDraft, type HairDraft } from '../../hooks/hair/useHairDraft';
import { useHairImages } from '../../hooks/hair/useHairImages';
import { useOwnHair } from '../../hooks/hair/useOwnHair';
import type { FaceModel, ProjectRecord } from '../../types/project';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { StatusMessage } from '../common/StatusMessage';
import { ComparisonButton } from './ComparisonButton';
import { HairCanvas } from './HairCanvas';
import { PlacementButtons } from './PlacementButtons';
import { HairSwatches } from './HairSwatches';
import { STYLE_OPTIONS, StyleCarousel } from './StyleCarousel';
import { StyleStepper } from './StyleStepper';

interface HairEditorProps {
  record: ProjectRecord;
  faceModel: FaceModel;
  /** Does nothing once the screen has been left. */
  onClose: () => void;
}

function getHint({ isOriginal, isAdjustable }: HairDraft): string {
  if (isOriginal) return 'Try a style or a colour.';
  return isAdjustable
    ? 'Drag or pinch to adjust. Hold to compare.'
    : 'Hold the picture to compare.';
}

export function HairEditor({ record, faceModel, onClose }: HairEditorProps): ReactElement {
  const { project } = record;
  const updateProject = useProjectStore((state) => state.updateProject);
  const isCompact = useIsCompactHeight();
  const carouselRef = useRef<CarouselRef>(null);
  const draft = useHairDraft(project);
  const images = useHairImages(project.id, draft);
  const ownHair = useOwnHair(faceModel.meshPath, record.isCharacter);
  const [isFineTuneOpen, setIsFineTuneOpen] = useState(false);
  const isFineTuning = isFineTuneOpen && draft.isAdjustable;
  const selectedIndex = STYLE_OPTIONS.indexOf(draft.style);
  const styleColor = ownHair ? formatCssColor(selectHairColor(draft.colorId, ownHair)) : undefined;

  const handleSelect = (index: number): void => {
    draft.selectStyle(STYLE_OPTIONS[index]);
    carouselRef.current?.scrollTo({ index });
  };

  const handleSave = async (): Promise<void> => {
    if (await updateProject(project.id, draft.appearance)) onClose();
  };

  if (images.hasFailed) {
    return (
      <Screen title="Hair" onBack={onClose}>
        <StatusMessage title="Could not show your hair" message="Your choices are kept.">
          <PillButton label="Try again" onPress={images.retryRender} />
        </StatusMessage>
      </Screen>
    );
  }

  return (
    <Screen
      title="Hair"
      onBack={onClose}
      headerAccessory={
        isFineTuning ? (
          <IconButton
            icon="restore"
            label="Reset position and size"
            onPress={() => draft.setPlacement(DEFAULT_HAIR_PLACEMENT)}
          />
        ) : (
          <ComparisonButton record={record} draft={draft} />
        )
      }
      footer={<PillButton label="Save" isCompact={isCompact} onPress={handleSave} />}
      contentStyle={[styles.content, { gap: isCompact ? spacing.sm : 12 }]}
    >
      <View style={[styles.stage, styles.inset]}>
        <HairCanvas draft={draft} images={images} styleColor={styleColor} />
        <StyleStepper selectedIndex={selectedIndex} onSelect={handleSelect}>
          {draft.isAdjustable && (
            <Chip
              role="button"
              icon={isFineTuning ? 'check' : 'cursor-move'}
              label={isFineTuning ? 'Done' : 'Fine-tune'}
              onPress={() => setIsFineTuneOpen(!isFineTuning)}
            />
          )}
        </StyleStepper>
      </View>
      {!isCompact && (
        <AppText variant="small" color="secondaryText" align="center" style={styles.inset}>
          {getHint(draft)}
        </AppText>
      )}
      <StyleCarousel
        carouselRef={carouselRef}
        images={images}
        styleColor={styleColor}
        selectedIndex={selectedIndex}
        onSelect={handleSelect}
      />
      <View style={styles.tools}>
        {isFineTuning ? (
          <PlacementButtons draft={draft} />
        ) : (
          <HairSwatches draft={draft} ownHair={ownHair} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
  stage: { flex: 1 },
  inset: { marginHorizontal: spacing.gutter },
  // Both sets of tools have one height, so that a change does not resize the picture.
  tools: { height: 46, justifyContent: 'center' },
});
