import type { HairStyleId } from '../../../src/constants/hair';
import { bendBraid, bendPonytail, shortenLongHair, sweepFringe, type Reshape } from './reshape';

interface HairSource {
  /** The directory under MakeHuman's `proxies/hair/`. */
  proxyName: string;
  reshapes?: Reshape[];
  /** Factor for the hair's distance from the scalp. */
  volume?: number;
  /** Length in texels of the strands that are added to the texture; 0 adds none. */
  strandLength: number;
}

export const HAIR_SOURCES: Record<HairStyleId, HairSource> = {
  crop: { proxyName: 'short01', strandLength: 16 },
  tousled: { proxyName: 'short02', strandLength: 24 },
  slick: { proxyName: 'short04', volume: 1.3, strandLength: 40 },
  afro: { proxyName: 'afro01', volume: 1.35, strandLength: 0 },
  pixie: { proxyName: 'short03', reshapes: [sweepFringe(0.2, 0.17)], strandLength: 60 },
  bob: { proxyName: 'bob02', reshapes: [sweepFringe(0.58, 0)], strandLength: 60 },
  layered: { proxyName: 'bob01', reshapes: [sweepFringe(0.75, 0)], volume: 0.85, strandLength: 60 },
  long: { proxyName: 'long01', reshapes: [shortenLongHair], strandLength: 160 },
  ponytail: { proxyName: 'ponytail01', reshapes: [bendPonytail], strandLength: 50 },
  braid: { proxyName: 'Braid01', reshapes: [sweepFringe(0.15, 0.08), bendBraid], strandLength: 50 },
};
