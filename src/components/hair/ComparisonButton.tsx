import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { colors, MIN_TOUCH_TARGET } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import type { HairDraft } from '../../hooks/hair/useHairDraft';
import { shareHairComparison } from '../../services/export/shareHairComparison';
import type { ProjectRecord } from '../../types/project';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';

/** The narrowest window whose header fits the label, in points at a font scale of 1. */
const MIN_LABELLED_WIDTH = 320;

interface ComparisonButtonProps {
  record: ProjectRecord;
  draft: HairDraft;
}

/** Shares the original and the draft side by side. Hidden while they are the same. */
export function ComparisonButton({ record, draft }: ComparisonButtonProps): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  const Button = width >= MIN_LABELLED_WIDTH * fontScale ? Chip : IconButton;
  const services = useServices();
  const [isSharing, setIsSharing] = useState(false);
  const handleShare = async (): Promise<void> => {
    setIsSharing(true);
    await shareHairComparison(services, record, draft.appearance);
    setIsSharing(false);
  };

  if (isSharing) {
    return (
      <ActivityIndicator
        aria-label="Preparing the picture"
        color={colors.text}
        style={styles.spinner}
      />
    );
  }
  return draft.isOriginal ? null : (
    <Button role="button" icon="share-variant" label="Before and after" onPress={handleShare} />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TOUCH_TARGET } });
