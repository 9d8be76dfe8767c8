import { createContext, use } from 'react';
import type { ModelStore } from '../stores/modelState';

export const ModelStoreContext = createContext<ModelStore | null>(null);

/** Returns the store without subscribing to it. */
export function useModelStoreApi(): ModelStore {
  const store = use(ModelStoreContext);
  if (!store) throw new Error('useModelStoreApi requires a ModelStoreContext provider');
  return store;
}
