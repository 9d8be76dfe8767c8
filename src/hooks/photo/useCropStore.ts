import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useProjectStoreApi } from '../../contexts/ProjectStoreContext';
import { useServices } from '../../contexts/ServicesContext';
import { showErrorToast } from '../../services/common/toast';
import type { CropState } from '../../stores/cropState';
import { createCropStore } from '../../stores/cropStore';
import type { CropInput } from '../../types/photo';

/** Returns the state of a crop store that lives as long as the calling screen. */
export function useCropStore(input: CropInput): CropState {
  const services = useServices();
  const projectStore = useProjectStoreApi();
  const navigation = useNavigation();
  const [store] = useState(() => createCropStore(services, projectStore, input, showErrorToast));
  const state = useStore(store);
  const { openPicture, cancelCrop, syncOutlines } = state;

  useEffect(() => {
    void openPicture();
    // The reset that opens the 3D Scene removes this screen too, and completes the import.
    return navigation.addListener('beforeRemove', ({ data: { action } }) => {
      if (action.type !== 'RESET') void cancelCrop();
    });
  }, [cancelCrop, navigation, openPicture]);
  useFocusEffect(syncOutlines);

  return state;
}
