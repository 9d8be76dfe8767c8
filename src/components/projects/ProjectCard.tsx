import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useModelStoreApi } from '../../contexts/ModelStoreContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAsyncResource } from '../../hooks/common/useAsyncResource';
import type { Project } from '../../types/project';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { SpringPressable } from '../common/SpringPressable';

/** Half of the gap between two cards. */
export const CARD_MARGIN = 6;

interface ProjectCardProps {
  project: Project;
  onOpen: (project: Project) => void;
  onOpenMenu: (project: Project) => void;
}

function formatUpdatedAt(updatedAt: string): string {
  if (isToday(updatedAt)) return 'Today';
  if (isYesterday(updatedAt)) return 'Yesterday';
  return format(updatedAt, isThisYear(updatedAt) ? 'd MMM' : 'd MMM yyyy');
}

export function ProjectCard({ project, onOpen, onOpenMenu }: ProjectCardProps): ReactElement {
  const { storage } = useServices();
  const thumbnailUri = useAsyncResource({
    operation: 'getThumbnailUri',
    key: project.thumbPath,
    loadValue: () => storage.getFileUri(project.thumbPath),
  });
  const { repairThumbnail } = useModelStoreApi().getState();
  useEffect(() => {
    void repairThumbnail(project.id);
  }, [project.id, repairThumbnail]);

  const updatedDate = formatUpdatedAt(project.updatedAt);
  const handleOpenMenu = (): void => onOpenMenu(project);

  return (
    <View style={styles.cell}>
      <SpringPressable
        aria-label={project.name}
        accessibilityHint={`Updated ${updatedDate}`}
        onPress={() => onOpen(project)}
        onLongPress={handleOpenMenu}
        style={[cardStyles.surface, styles.card]}
      >
        <Image
          source={thumbnailUri.status === 'ready' ? thumbnailUri.value : null}
          aria-hidden
          cachePolicy="memory"
          recyclingKey={project.id}
          style={styles.thumbnail}
        />
        <View style={styles.caption}>
          <AppText variant="strongSmall" numberOfLines={1}>
            {project.name}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {updatedDate}
          </AppText>
        </View>
      </SpringPressable>
      {/* Focus returns here after Delete, and would scroll the list to a recycled button. */}
      <IconButton
        key={project.id}
        icon="dots-horizontal"
        label={`More for ${project.name}`}
        variant="plain"
        color="secondaryText"
        onPress={handleOpenMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, margin: CARD_MARGIN },
  card: { overflow: 'hidden' },
  thumbnail: { aspectRatio: 1, backgroundColor: colors.raisedCard, pointerEvents: 'none' },
  caption: { gap: 2, paddingVertical: 10, paddingHorizontal: 12 },
  // The icon shares the date's line, which leaves the whole width to the name.
  menuButton: { position: 'absolute', right: 0, bottom: 0, paddingTop: 8, paddingLeft: 8 },
});
