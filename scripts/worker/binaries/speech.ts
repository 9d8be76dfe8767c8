import type { BinaryDeclarations } from '../packageFiles';

export const speechBinaries: BinaryDeclarations = {};
