export const HAIR_COLORS = [
  { id: 'black', name: 'Black', color: '#1C191A' },
  { id: 'brown', name: 'Brown', color: '#4A3325' },
  { id: 'auburn', name: 'Auburn', color: '#783B22' },
  { id: 'blonde', name: 'Blonde', color: '#B9966F' },
  { id: 'silver', name: 'Silver', color: '#A4A4A9' },
  { id: 'pink', name: 'Pink', color: '#BA668C' },
  { id: 'blue', name: 'Blue', color: '#33549A' },
] as const;
