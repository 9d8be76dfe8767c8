import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FUNNY_FACE_IDS, type FunnyFaceId } from '../../constants/funnyFaces';
import { spacing } from '../../constants/theme';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import { DEFAULT_APPEARANCE } from '../../core/projects/appearance';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import type { HeadScene } from '../../rendering/headScene';
import type { Project } from '../../types/project';
import { Chip } from '../common/Chip';
import { Sheet } from '../common/Sheet';
import { AppearanceSlider } from './AppearanceSlider';
import type { SceneSheetProps } from './sceneSheet';

const PRESET_LABELS: Record<FunnyFaceId, string> = {
  caricature: 'Caricature',
  bigEyes: 'Big eyes',
  bigNose: 'Big nose',
  chubby: 'Chubby',
  tinyFace: 'Tiny face',
  alien: 'Alien',
};

interface FunnyFaceSheetProps extends SceneSheetProps {
  project: Project;
  head: HeadScene | null;
}

export function FunnyFaceSheet({
  project,
  head,
  ...sheetProps
}: FunnyFaceSheetProps): ReactElement {
  const updateProject = useProjectStore((state) => state.updateProject);
  const isCompact = useIsCompactHeight();
  // At strength 0, a tap on a preset would change nothing.
  const funnyFaceStrength = project.funnyFaceStrength || DEFAULT_APPEARANCE.funnyFaceStrength;
  const chips = [null, ...FUNNY_FACE_IDS].map((funnyFaceId) => (
    <Chip
      key={funnyFaceId}
      label={funnyFaceId ? PRESET_LABELS[funnyFaceId] : 'None'}
      isSelected={funnyFaceId === project.funnyFaceId}
      onPress={() => void updateProject(project.id, { funnyFaceId, funnyFaceStrength })}
      style={styles.chip}
    />
  ));
  return (
    <Sheet {...sheetProps} title="Funny face" isModal={false}>
      <View role="radiogroup" aria-label="Kind of funny face">
        {isCompact ? (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.chips}
          >
            {chips}
          </ScrollView>
        ) : (
          <View style={[styles.chips, styles.wrapped]}>{chips}</View>
        )}
      </View>
      <AppearanceSlider
        field="funnyFaceStrength"
        label="Strength"
        endLabels={['Subtle', 'Strong']}
        disabled={project.funnyFaceId === null}
        project={project}
        head={head}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm, paddingHorizontal: spacing.md },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  chip: { flexGrow: 1 },
});
