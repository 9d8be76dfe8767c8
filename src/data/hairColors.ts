export const HAIR_COLORS = [
  { id: 'black', name: 'Black', color: '#1C191A' },
  { id: 'brown', name: 'Brown', color: '#4A3325' },
  { id: 'auburn', name: 'Auburn', color: '#6E3723' },
  { id: 'blonde', name: 'Blonde', color: '#A98A68' },
  { id: 'silver', name: 'Silver', color: '#9C9CA1' },
  { id: 'pink', name: 'Pink', color: '#AE6287' },
  { id: 'blue', name: 'Blue', color: '#33549A' },
] as const;
