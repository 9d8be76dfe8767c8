import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { OptionRow } from '../common/OptionRow';

interface LicenceRowProps {
  name: string;
  licence: string;
  text: string;
}

/** One component's name and licence; a tap shows the licence's text. */
export function LicenceRow({ name, licence, text }: LicenceRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.row}>
      <OptionRow
        label={name}
        description={licence}
        aria-expanded={isExpanded}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {/* One view per paragraph: iOS draws nothing for a text view above its texture size limit. */}
      {isExpanded &&
        text.split('\n\n').map((paragraph, index) => (
          <AppText key={index} variant="caption" color="secondaryText" style={styles.paragraph}>
            {paragraph}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, marginBottom: spacing.sm },
  paragraph: { paddingHorizontal: spacing.md },
});
