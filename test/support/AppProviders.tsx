import { useState } from 'react';
import { ModelStoreContext } from '../../src/contexts/ModelStoreContext';
import { ProjectStoreContext } from '../../src/contexts/ProjectStoreContext';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import { createModelStore } from '../../src/stores/modelStore';

/** Provides the contexts of `createApp` around one screen or component. */
export function AppProviders({ services, store, children }) {
  const [modelStore] = useState(() => createModelStore(services, store));
  return (
    <ServicesContext value={services}>
      <ProjectStoreContext value={store}>
        <ModelStoreContext value={modelStore}>{children}</ModelStoreContext>
      </ProjectStoreContext>
    </ServicesContext>
  );
}
