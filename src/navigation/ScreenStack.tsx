import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { colors } from '../constants/theme';
import { useProjectStore } from '../contexts/ProjectStoreContext';
import { AboutScreen } from '../screens/AboutScreen';
import { CopyMeScreen } from '../screens/CopyMeScreen';
import { CropScreen } from '../screens/CropScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { FeatureEditorScreen } from '../screens/FeatureEditorScreen';
import { HairScreen } from '../screens/HairScreen';
import { HelpScreen } from '../screens/HelpScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { PhoneCheckScreen } from '../screens/PhoneCheckScreen';
import { PhotoSourceScreen } from '../screens/PhotoSourceScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProjectsScreen } from '../screens/ProjectsScreen';
import { SceneScreen } from '../screens/SceneScreen';
import type { RouteParams } from '../types/navigation';

const Stack = createNativeStackNavigator<RouteParams>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

interface ScreenStackProps {
  onReady: () => void;
}

export function ScreenStack({ onReady }: ScreenStackProps): ReactElement {
  const flushPendingWrites = useProjectStore((state) => state.flushPendingWrites);
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={onReady}
      onStateChange={flushPendingWrites}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen name="PhotoSource" component={PhotoSourceScreen} />
        {/* iOS 26 swipes back from anywhere on a screen, which would take over these drags. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name="Crop" component={CropScreen} />
          <Stack.Screen name="FeatureEditor" component={FeatureEditorScreen} />
          <Stack.Screen name="Scene" component={SceneScreen} />
          <Stack.Screen name="CopyMe" component={CopyMeScreen} />
          <Stack.Screen name="Hair" component={HairScreen} />
        </Stack.Group>
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Screen name="PhoneCheck" component={PhoneCheckScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
