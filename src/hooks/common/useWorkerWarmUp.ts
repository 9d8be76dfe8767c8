import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { warmUpGeneration } from '../../services/model/generationWarmUp';
import { warmUpFaceSearch } from '../../services/photo/faceSearch';

/** Warms up the detector, then the generator. Leaving the screen cancels the latter. */
export function useWorkerWarmUp(): void {
  const services = useServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    const controller = new AbortController();
    void warmUpFaceSearch(services).then(() => warmUpGeneration(services, controller.signal));
    return () => controller.abort();
  }, [isFocused, services]);
}
