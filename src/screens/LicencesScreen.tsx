import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import licences from '../../generated/licences.json';
import { LicenceRow } from '../components/about/LicenceRow';
import { SectionCards } from '../components/about/SectionCards';
import { AppText } from '../components/common/AppText';
import { Screen } from '../components/common/Screen';
import { spacing } from '../constants/theme';
import { CREDIT_SECTIONS } from '../data/creditSections';
import type { ScreenProps } from '../types/navigation';

// With FlatList's defaults, mounting the rows outside the viewport delays the first taps.
const ROW_BATCH_SIZE = 4;
const RENDERED_VIEWPORT_COUNT = 5;

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>): ReactElement {
  return (
    <Screen title="Licences" onBack={navigation.goBack} contentStyle={styles.screen}>
      <FlatList
        data={licences}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenceRow {...item} />}
        initialNumToRender={ROW_BATCH_SIZE}
        maxToRenderPerBatch={ROW_BATCH_SIZE}
        windowSize={RENDERED_VIEWPORT_COUNT}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <SectionCards sections={CREDIT_SECTIONS} />
            <AppText role="heading" variant="label" color="secondaryText" style={styles.heading}>
              Licence texts
            </AppText>
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { paddingHorizontal: 0 },
  list: { paddingHorizontal: spacing.gutter },
  heading: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
