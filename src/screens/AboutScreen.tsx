import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import appConfig from '../../app.json';
import { AppText } from '../components/common/AppText';
import { Entrance } from '../components/common/Entrance';
import { OptionRow } from '../components/common/OptionRow';
import { Screen } from '../components/common/Screen';
import { spacing } from '../constants/theme';
import { useIsCompactHeight } from '../hooks/common/useIsCompactHeight';
import type { ScreenProps } from '../types/navigation';

const PAGES = [
  { route: 'Help', icon: 'help-circle-outline', description: 'Tips for a good likeness' },
  { route: 'Privacy', icon: 'shield-check-outline', description: 'Facelet collects nothing' },
  { route: 'Licences', icon: 'text-box-outline', description: 'What Facelet builds on' },
  {
    route: 'PhoneCheck',
    label: 'Check this phone',
    icon: 'cellphone-check',
    description: 'See whether everything works',
  },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const isCompact = useIsCompactHeight();
  return (
    <Screen title="About" onBack={navigation.goBack} isScrollable contentStyle={styles.content}>
      <Entrance style={[styles.identity, isCompact && styles.compactIdentity]}>
        <Image
          source={require('../../assets/icons/splash_icon.png')}
          aria-hidden
          style={[styles.logo, isCompact && styles.compactLogo]}
        />
        <AppText variant="heading">Facelet</AppText>
        <AppText color="secondaryText">Your face in 3D</AppText>
      </Entrance>
      {PAGES.map(({ route, ...rowProps }, index) => (
        <Entrance key={route} index={index + 1}>
          <OptionRow
            label={route}
            {...rowProps}
            trailingIcon="chevron-right"
            onPress={() => navigation.navigate(route)}
            style={styles.row}
          />
        </Entrance>
      ))}
      <AppText variant="small" color="secondaryText" align="center" style={styles.version}>
        {`Version ${appConfig.expo.version}`}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  identity: { alignItems: 'center', paddingVertical: spacing.lg },
  logo: { width: 112, height: 112, marginBottom: spacing.sm },
  compactIdentity: { paddingTop: 0, paddingBottom: spacing.sm },
  compactLogo: { width: 80, height: 80 },
  row: { paddingVertical: 12 },
  version: { marginTop: 'auto', paddingTop: spacing.md },
});
