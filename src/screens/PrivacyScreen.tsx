import type { ReactElement } from 'react';
import { SectionCards } from '../components/about/SectionCards';
import { Screen } from '../components/common/Screen';
import { PRIVACY_SECTIONS } from '../data/privacySections';
import type { ScreenProps } from '../types/navigation';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  return (
    <Screen title="Privacy" onBack={navigation.goBack} isScrollable>
      <SectionCards sections={PRIVACY_SECTIONS} />
    </Screen>
  );
}
