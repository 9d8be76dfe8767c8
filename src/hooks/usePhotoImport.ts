import { useEffect, useRef, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { findFaces } from '../services/photoImport/faceSearch';
import { loadPhoto } from '../services/photoImport/loadPhoto';
import type { DetectedFace } from '../types/detection';
import type { DecodedPhoto, PickedPhoto } from '../types/photo';

type PhotoImport =
  | { status: 'loading' }
  | { status: 'failed'; message: string }
  | { status: 'ready'; photo: DecodedPhoto; faceSearch: Promise<DetectedFace[]> };

/** Decodes `picked` and starts the search for its faces. */
export function usePhotoImport(picked: PickedPhoto): PhotoImport {
  const services = useServices();
  const [photoImport, setPhotoImport] = useState<PhotoImport>({ status: 'loading' });
  const consumedPickRef = useRef<PickedPhoto | null>(null);

  useEffect(() => {
    // `loadPhoto` deletes the picker's file, so a repeated effect must not call it again.
    if (consumedPickRef.current === picked) return;
    consumedPickRef.current = picked;
    loadPhoto(services, picked).then(
      (photo) => setPhotoImport({ status: 'ready', photo, faceSearch: findFaces(services, photo) }),
      (error: Error) => setPhotoImport({ status: 'failed', message: error.message }),
    );
  }, [picked, services]);

  return photoImport;
}
