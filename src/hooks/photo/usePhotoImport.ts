import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { openPhoto, type OpenedPhoto } from '../../services/photo/openPhoto';
import type { PickedPhoto } from '../../types/photo';

type PhotoImport =
  | { status: 'loading' }
  | { status: 'failed'; message: string }
  | { status: 'ready'; opened: OpenedPhoto };

/** Decodes `picked` and starts the search for its faces. */
export function usePhotoImport(picked: PickedPhoto): PhotoImport {
  const services = useServices();
  const [photoImport, setPhotoImport] = useState<PhotoImport>({ status: 'loading' });
  const consumedPickRef = useRef<PickedPhoto | null>(null);

  useEffect(() => {
    // `openPhoto` deletes the picker's file, so a repeated effect must not call it again.
    if (consumedPickRef.current === picked) return;
    consumedPickRef.current = picked;
    openPhoto(services, picked).then(
      (opened) => setPhotoImport({ status: 'ready', opened }),
      (error: Error) => setPhotoImport({ status: 'failed', message: error.message }),
    );
  }, [picked, services]);

  return photoImport;
}
