import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Entrance } from '../common/Entrance';
import { Icon, type IconName } from '../common/Icon';

/** Cards after this index are below the viewport on entry, so they are not delayed further. */
const LAST_STAGGERED_INDEX = 4;

interface SectionCardsProps {
  sections: readonly { icon: IconName; title: string; paragraphs: readonly string[] }[];
}

export function SectionCards({ sections }: SectionCardsProps): ReactElement {
  return (
    <View style={styles.list}>
      {sections.map(({ icon, title, paragraphs }, index) => (
        <Entrance key={title} index={Math.min(index, LAST_STAGGERED_INDEX)}>
          <Card style={styles.card}>
            <View style={styles.titleRow}>
              <Icon name={icon} size={22} color="lightAccent" />
              <AppText role="heading" variant="strongBody" style={styles.title}>
                {title}
              </AppText>
            </View>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} variant="small" color="secondaryText">
                {paragraph}
              </AppText>
            ))}
          </Card>
        </Entrance>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
