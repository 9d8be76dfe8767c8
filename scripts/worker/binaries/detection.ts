import type { BinaryDeclarations } from '../packageFiles';

export const detectionBinaries: BinaryDeclarations = {};
