import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { ScreenProps } from '../../types/navigation';

/** Opens Crop with the photo that the user was taking when Android destroyed the activity. */
export function usePendingPhoto(): void {
  const { photoPicker } = useServices();
  const navigation = useNavigation<ScreenProps<'Projects'>['navigation']>();

  useEffect(() => {
    void photoPicker.takePendingPhoto().then((photo) => {
      if (photo === null) return;
      navigation.navigate('PhotoSource');
      navigation.navigate('Crop', { photo });
    });
  }, [navigation, photoPicker]);
}
