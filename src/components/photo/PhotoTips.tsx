import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

const TIPS: readonly { icon: IconName; text: string }[] = [
  { icon: 'face-recognition', text: 'Face the camera' },
  { icon: 'white-balance-sunny', text: 'Find soft, even light' },
  { icon: 'emoticon-neutral-outline', text: 'Keep your mouth closed' },
];

export function PhotoTips(): ReactElement {
  return (
    <View style={styles.list}>
      {TIPS.map(({ icon, text }) => (
        <View key={text} style={styles.tip}>
          <Icon name={icon} size={20} color="lightAccent" />
          <AppText>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', gap: spacing.sm },
  tip: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
