/** In the order of the Glasses tray. */
export const GLASSES_IDS = ['sunglasses', 'aviators', 'round', 'hearts', 'pixel'] as const;
export const HAT_IDS = ['partyHat', 'crown', 'graduationCap'] as const;

export type GlassesId = (typeof GLASSES_IDS)[number];
export type HatId = (typeof HAT_IDS)[number];
