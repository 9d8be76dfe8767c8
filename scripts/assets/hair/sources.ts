import type { HairStyleId } from '../../../src/constants/hair';

export interface HairSource {
  /** The directory under MakeHuman's `proxies/hair/`. */
  proxyName: string;
  /** How far the fringe is swept off the right eye, in head space units. */
  fringeSweep?: number;
}

export const HAIR_SOURCES: Record<HairStyleId, HairSource> = {
  crop: { proxyName: 'short01' },
  tousled: { proxyName: 'short02' },
  slick: { proxyName: 'short04' },
  afro: { proxyName: 'afro01' },
  pixie: { proxyName: 'short03', fringeSweep: 0.2 },
  bob: { proxyName: 'bob02', fringeSweep: 0.2 },
  layered: { proxyName: 'bob01', fringeSweep: 0.3 },
  long: { proxyName: 'long01' },
  ponytail: { proxyName: 'ponytail01' },
  braid: { proxyName: 'Braid01', fringeSweep: 0.12 },
};
