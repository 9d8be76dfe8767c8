import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CarouselRef } from 'react-native-reanimated-carousel';
import { DEFAULT_HAIR_PLACEMENT } from '../../constants/hair';
import { colors, spacing } from '../../constants/theme';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import { formatCssColor } from '../../core/hair/hairColor';
import { HAIR_COLORS } from '../../data/hairColors';
import { useActiveRef } from '../../hooks/common/useActiveRef';
import { useExclusiveAction } from '../../hooks/common/useExclusiveAction';
import { useHairDraft } from '../../hooks/hair/useHairDraft';
import { useHairImages } from '../../hooks/hair/useHairImages';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import { useOwnHairColor } from '../../hooks/hair/useOwnHairColor';
import type { FaceModel, Project } from '../../types/project';
import { AppText } from '../common/AppText';
import { ColorSwatches } from '../common/ColorSwatches';
import { IconButton } from '../common/IconButton';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { StatusMessage } from '../common/StatusMessage';
import { HairCanvas } from './HairCanvas';
import { PlacementButtons } from './PlacementButtons';
import { STYLE_OPTIONS, StyleCarousel } from './StyleCarousel';
import { StyleStepper } from './StyleStepper';

const BUNDLED_COLOR_OPTIONS = HAIR_COLORS.map(({ id, name, color }) => ({
  value: id,
  label: name,
  color: formatCssColor(color),
}));

interface HairEditorProps {
  project: Project;
  faceModel: FaceModel;
  onClose: () => void;
}

export function HairEditor({ project, faceModel, onClose }: HairEditorProps): ReactElement {
  const updateProject = useProjectStore((state) => state.updateProject);
  const isCompact = useIsCompactHeight();
  const isMountedRef = useActiveRef(true);
  const carouselRef = useRef<CarouselRef>(null);
  const draft = useHairDraft(project);
  const images = useHairImages(project.id, draft);
  const ownColor = useOwnHairColor(faceModel.meshPath) ?? colors.raisedCard;
  const { style, colorId, placement } = draft;
  const selectedIndex = STYLE_OPTIONS.indexOf(style);

  const handleSelect = (index: number): void => {
    draft.selectStyle(STYLE_OPTIONS[index]);
    carouselRef.current?.scrollTo({ index });
  };

  const [handleSave, isSaving] = useExclusiveAction(async () => {
    const isSaved = await updateProject(project.id, {
      hairStyleId: style?.id ?? null,
      hairColorId: colorId,
      ...placement,
    });
    if (isSaved && isMountedRef.current) onClose();
  });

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
        <IconButton
          icon="restore"
          label="Reset position and size"
          disabled={style === null}
          onPress={() => draft.setPlacement(DEFAULT_HAIR_PLACEMENT)}
        />
      }
      footer={
        <PillButton label="Save" isCompact={isCompact} isBusy={isSaving} onPress={handleSave} />
      }
      contentStyle={[styles.content, { gap: isCompact ? spacing.sm : 12 }]}
    >
      <View style={[styles.stage, styles.inset]}>
        <HairCanvas draft={draft} images={images} />
        <StyleStepper selectedIndex={selectedIndex} onSelect={handleSelect} />
      </View>
      {!isCompact && (
        <AppText variant="small" color="secondaryText" align="center" style={styles.inset}>
          {style
            ? 'Drag to move the hair. Pinch to resize it.'
            : 'Keep your own hair, or try a style.'}
        </AppText>
      )}
      <PlacementButtons draft={draft} />
      <StyleCarousel
        carouselRef={carouselRef}
        images={images}
        selectedIndex={selectedIndex}
        onSelect={handleSelect}
      />
      <ColorSwatches<string | null>
        label="Hair colour"
        options={[
          { value: null, label: 'Your own colour', color: ownColor, icon: 'account' },
          ...BUNDLED_COLOR_OPTIONS,
        ]}
        value={style && colorId}
        onChange={draft.selectColor}
        disabled={style === null}
        contentStyle={styles.swatches}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
  stage: { flex: 1 },
  inset: { marginHorizontal: spacing.gutter },
  // A swatch is inset by its selection ring.
  swatches: { paddingHorizontal: spacing.gutter - 5 },
});
