import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Entrance } from '../common/Entrance';

export function EmptyProjects(): ReactElement {
  return (
    <View style={styles.container}>
      <Entrance index={1} style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          No faces yet
        </AppText>
        <AppText color="secondaryText" align="center">
          Turn one photo into a 3D head that smiles, talks and becomes a video.
        </AppText>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  text: { maxWidth: 300, gap: spacing.sm },
});
