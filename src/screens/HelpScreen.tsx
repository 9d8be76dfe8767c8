import type { ReactElement } from 'react';
import { SectionCards } from '../components/about/SectionCards';
import { Screen } from '../components/common/Screen';
import { HELP_SECTIONS } from '../data/helpSections';
import { useGoBack } from '../hooks/common/useGoBack';
import type { ScreenProps } from '../types/navigation';

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
  const handleBack = useGoBack(navigation);
  return (
    <Screen title="Help" onBack={handleBack} isScrollable>
      <SectionCards sections={HELP_SECTIONS} />
    </Screen>
  );
}
