export const CREDIT_SECTIONS = [
  {
    icon: 'head-outline',
    title: 'Head and hairstyles',
    paragraphs: [
      'The head, its expressions, the hairstyles and the default face are derived from the MakeHuman project’s assets, released under CC0 1.0.',
    ],
  },
] as const;
