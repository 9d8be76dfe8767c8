import { useState } from 'react';
import { ModelStoreContext } from '../../src/contexts/ModelStoreContext';
import { ProjectStoreContext } from '../../src/contexts/ProjectStoreContext';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import { SpeechStoresContext } from '../../src/contexts/SpeechStoresContext';
import { showErrorToast } from '../../src/services/common/toast';
import { createModelStore } from '../../src/stores/modelStore';
import { createSpeechStores } from '../../src/stores/speech/speechStore';

/** Provides the contexts of `createApp` around one screen or component. */
export function AppProviders({ services, store, children }) {
  const [modelStore] = useState(() => createModelStore(services, store));
  const [getSpeechStore] = useState(() => createSpeechStores(services, store, showErrorToast));
  return (
    <ServicesContext value={services}>
      <ProjectStoreContext value={store}>
        <ModelStoreContext value={modelStore}>
          <SpeechStoresContext value={getSpeechStore}>{children}</SpeechStoresContext>
        </ModelStoreContext>
      </ProjectStoreContext>
    </ServicesContext>
  );
}
