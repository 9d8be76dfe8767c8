import type { HairStyleId } from '../../../src/constants/hair';
import type { StrandOptions } from './strands';
import {
  bendBraid,
  bendPonytail,
  removeCards,
  removeLooseStrands,
  roundOutline,
  shortenLongHair,
  sweepFringe,
  unwrapLongHair,
  type Reshape,
} from './reshape';

interface HairSource {
  /** The directory under MakeHuman's `proxies/hair/`. */
  proxyName: string;
  reshapes?: Reshape[];
  /** Factor for the hair's distance from the scalp. */
  volume?: number;
  /** Factor in [0, 1] for the baked sheen. */
  gloss?: number;
  /** Replaces stacked cards with one layer. */
  isBakedToShell?: boolean;
  strands: StrandOptions;
}

export const HAIR_SOURCES: Record<HairStyleId, HairSource> = {
  crop: { proxyName: 'short01', volume: 0.85, gloss: 0.5, strands: { length: 16, feather: 5 } },
  tousled: { proxyName: 'short02', gloss: 0.7, strands: { length: 24, feather: 2 } },
  slick: {
    proxyName: 'short04',
    reshapes: [removeCards((_, v) => v < 0.25)],
    volume: 1.3,
    strands: { length: 40, feather: 7 },
  },
  afro: {
    proxyName: 'afro01',
    reshapes: [roundOutline, removeCards((_, v) => v < 0.25)],
    gloss: 0.1,
    strands: { length: 10, feather: 2, direction: 'coiled' },
  },
  pixie: {
    proxyName: 'short03',
    reshapes: [sweepFringe(0.2, 0.17)],
    strands: { length: 60, feather: 6 },
  },
  bob: {
    proxyName: 'bob02',
    reshapes: [sweepFringe(0.62, 0), removeCards((u, v) => u < 0.55 && (u > 0.3 || v > 0.7))],
    strands: { length: 60, feather: 1 },
  },
  layered: {
    proxyName: 'bob01',
    reshapes: [sweepFringe(0.8, 0), removeCards((u, v) => u < 0.8 || v < 0.35)],
    volume: 0.85,
    isBakedToShell: true,
    strands: { length: 60, feather: 1 },
  },
  long: {
    proxyName: 'long01',
    reshapes: [shortenLongHair, unwrapLongHair],
    strands: { length: 220, feather: 1, direction: 'vertical' },
  },
  ponytail: {
    proxyName: 'ponytail01',
    reshapes: [bendPonytail],
    strands: { length: 30, feather: 0 },
  },
  braid: {
    proxyName: 'Braid01',
    reshapes: [removeLooseStrands, sweepFringe(0.15, 0.08), bendBraid],
    strands: { length: 50, feather: 1 },
  },
};
