import type { Rgb } from '../types/model';

export const HAIR_COLORS: readonly { id: string; name: string; color: Rgb }[] = [
  { id: 'black', name: 'Black', color: [28, 25, 26] },
  { id: 'brown', name: 'Brown', color: [74, 51, 37] },
  { id: 'auburn', name: 'Auburn', color: [110, 55, 35] },
  { id: 'blonde', name: 'Blonde', color: [169, 138, 104] },
  { id: 'silver', name: 'Silver', color: [156, 156, 161] },
  { id: 'pink', name: 'Pink', color: [174, 98, 135] },
  { id: 'blue', name: 'Blue', color: [51, 84, 154] },
];
