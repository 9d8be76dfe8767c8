import type { EncodedImage } from '../types/binary';

export function createDataUri({ mimeType, data }: Pick<EncodedImage, 'mimeType' | 'data'>): string {
  return `data:${mimeType};base64,${data}`;
}
