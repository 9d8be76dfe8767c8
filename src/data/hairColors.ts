export const HAIR_COLORS = [
  { id: 'black', name: 'Black', color: '#211D1E' },
  { id: 'brown', name: 'Brown', color: '#553826' },
  { id: 'auburn', name: 'Auburn', color: '#8E4524' },
  { id: 'blonde', name: 'Blonde', color: '#C9A56E' },
  { id: 'silver', name: 'Silver', color: '#B9B9BE' },
  { id: 'pink', name: 'Pink', color: '#D2769F' },
  { id: 'blue', name: 'Blue', color: '#3C62B0' },
] as const;
