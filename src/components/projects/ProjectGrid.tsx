import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Project, ProjectRecord } from '../../types/project';
import { Entrance } from '../common/Entrance';
import { CARD_MARGIN, ProjectCard } from './ProjectCard';

/** An edited project moves to the first cell, which must not end up above the viewport. */
const CONTENT_POSITION = { disabled: true };

/**
 * The list grows by this many records at its end. In a browser, a covered screen measures zero, and
 * FlashList then mounts a card for every record that it has.
 */
const PAGE_SIZE = 24;

interface ProjectGridProps {
  records: readonly ProjectRecord[];
  onOpen: (project: Project) => void;
  onOpenMenu: (project: Project) => void;
}

export function ProjectGrid({ records, ...cardProps }: ProjectGridProps): ReactElement {
  const isFocused = useIsFocused();
  const [recordLimit, setRecordLimit] = useState(PAGE_SIZE);
  const listedRecords = records.slice(0, recordLimit);
  return (
    <Entrance style={styles.grid}>
      <FlashList
        data={listedRecords}
        onEndReached={() => isFocused && setRecordLimit(listedRecords.length + PAGE_SIZE)}
        onEndReachedThreshold={1}
        numColumns={2}
        keyExtractor={({ project }) => project.id}
        renderItem={({ item }) => <ProjectCard project={item.project} {...cardProps} />}
        maintainVisibleContentPosition={CONTENT_POSITION}
        contentContainerStyle={styles.content}
      />
    </Entrance>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter - CARD_MARGIN },
});
