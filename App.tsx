import { StatusBar } from 'expo-status-bar';
import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { ToastHost } from './src/components/common/ToastHost';
import { colors } from './src/constants/theme';
import { ModelStoreContext } from './src/contexts/ModelStoreContext';
import { ProjectStoreContext } from './src/contexts/ProjectStoreContext';
import { ServicesContext } from './src/contexts/ServicesContext';
import { SpeechStoresContext } from './src/contexts/SpeechStoresContext';
import { useAppFonts } from './src/hooks/common/useAppFonts';
import { useProjectPersistence } from './src/hooks/projects/useProjectPersistence';
import { ScreenStack } from './src/navigation/ScreenStack';
import { attachLogStorage } from './src/services/common/logger';
import { showErrorToast } from './src/services/common/toast';
import { createModelStore } from './src/stores/modelStore';
import { createProjectStore } from './src/stores/projectStore';
import { createSpeechStores } from './src/stores/speech/speechStore';
import type { Services } from './src/types/services';

/** Returns the root component, which reaches the device only through `services`. */
export function createApp(services: Services): ComponentType {
  void attachLogStorage(services.storage);
  const projectStore = createProjectStore(services.storage, showErrorToast);
  const modelStore = createModelStore(services, projectStore, showErrorToast);
  const getSpeechStore = createSpeechStores(services, projectStore, showErrorToast);
  const { MediaWorkerHost } = services;

  return function App(): ReactElement | null {
    const areFontsSettled = useAppFonts();
    const [isFirstScreenMounted, setIsFirstScreenMounted] = useState(false);
    useProjectPersistence(projectStore);

    // The splash screen stays until the first view is mounted.
    if (!areFontsSettled) return null;
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesContext value={services}>
            <ProjectStoreContext value={projectStore}>
              <ModelStoreContext value={modelStore}>
                <StatusBar style="light" />
                <ErrorBoundary>
                  <SpeechStoresContext value={getSpeechStore}>
                    <ScreenStack onReady={() => setIsFirstScreenMounted(true)} />
                  </SpeechStoresContext>
                </ErrorBoundary>
                {isFirstScreenMounted && <MediaWorkerHost />}
                <ToastHost />
              </ModelStoreContext>
            </ProjectStoreContext>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
