import type { ReactElement } from 'react';
import { SectionCards } from '../components/about/SectionCards';
import { Screen } from '../components/common/Screen';
import { HELP_SECTIONS } from '../data/helpSections';
import type { ScreenProps } from '../types/navigation';

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
  return (
    <Screen title="Help" onBack={navigation.goBack} isScrollable>
      <SectionCards sections={HELP_SECTIONS} />
    </Screen>
  );
}
