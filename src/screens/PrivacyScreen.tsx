import type { ReactElement } from 'react';
import { SectionCards } from '../components/about/SectionCards';
import { Screen } from '../components/common/Screen';
import { PRIVACY_SECTIONS } from '../data/privacySections';
import { useGoBack } from '../hooks/common/useGoBack';
import type { ScreenProps } from '../types/navigation';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const handleBack = useGoBack(navigation);
  return (
    <Screen title="Privacy" onBack={handleBack} isScrollable>
      <SectionCards sections={PRIVACY_SECTIONS} />
    </Screen>
  );
}
