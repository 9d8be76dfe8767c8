import type { BinaryDeclarations } from '../packageFiles';

export const modelBinaries: BinaryDeclarations = {};
