import type { Viseme, VisemeShape } from '../../types/viseme';
import { lerp } from '../math';

export const SILENCE_PHONE = 'SIL';

/** An ARPAbet phone or `SILENCE_PHONE`, which starts where its predecessor ends. */
export interface TimedPhone {
  phone: string;
  endMs: number;
}

/**
 * A `coronal` raises the jaw and keeps the rounding of the adjacent vowel; a `dorsal` takes that
 * vowel's whole shape.
 */
export type Articulation = VisemeShape | 'coronal' | 'dorsal';

export interface TimedArticulation {
  articulation: Articulation;
  endMs: number;
}

const PHONES_BY_ARTICULATION: Record<Articulation, string> = {
  rest: SILENCE_PHONE,
  A: 'AA AE AH AY AW',
  E: 'EH EY IH IY Y',
  O: 'AO OW OY',
  U: 'UH UW W',
  MBP: 'M B P',
  FV: 'F V',
  TH: 'TH DH',
  DD: 'T D N L',
  SS: 'S Z',
  CH: 'SH ZH CH JH',
  coronal: 'R ER',
  dorsal: 'K G NG HH',
};

const ARTICULATION_BY_PHONE = new Map(
  Object.entries(PHONES_BY_ARTICULATION).flatMap(([articulation, phones]) =>
    phones.split(' ').map((phone) => [phone, articulation as Articulation] as const),
  ),
);

/** `phone` may end in a stress digit. */
export function getArticulation(phone: string): Articulation {
  const articulation = ARTICULATION_BY_PHONE.get(phone.replace(/\d$/, ''));
  if (!articulation) throw new RangeError(`phone=${phone} has no mouth shape`);
  return articulation;
}

function isVowelShape(articulation?: Articulation): articulation is 'A' | 'E' | 'O' | 'U' {
  return ['A', 'E', 'O', 'U'].some((shape) => shape === articulation);
}

function resolveShape(articulations: Articulation[], index: number): VisemeShape {
  const articulation = articulations[index];
  if (articulation !== 'coronal' && articulation !== 'dorsal') return articulation;
  const vowel = [articulations[index + 1], articulations[index - 1]].find(isVowelShape) ?? 'E';
  if (articulation === 'dorsal') return vowel;
  return vowel === 'O' || vowel === 'U' ? 'U' : 'E';
}

export function mergeRepeatedVisemes(visemes: readonly Viseme[]): Viseme[] {
  return visemes.filter(({ shape }, index) => shape !== visemes[index - 1]?.shape);
}

/** Returns visemes that start at 0 and end with `rest`. */
export function convertArticulationsToVisemes(segments: readonly TimedArticulation[]): Viseme[] {
  const articulations = segments.map(({ articulation }) => articulation).concat('rest');
  const startTimesMs = [0, ...segments.map(({ endMs }) => Math.round(endMs))];
  return mergeRepeatedVisemes(
    startTimesMs.map((tMs, index) => ({ tMs, shape: resolveShape(articulations, index) })),
  );
}

/** The shape to which a diphthong glides, and the share of its duration before the glide. */
const GLIDE_SHAPES: Partial<Record<string, VisemeShape>> = { AY: 'E', AW: 'U', OY: 'E' };
const NUCLEUS_RATIO = 0.65;

export function convertPhonesToVisemes(phones: readonly TimedPhone[]): Viseme[] {
  return convertArticulationsToVisemes(
    phones.flatMap(({ phone, endMs }, index) => {
      const articulation = getArticulation(phone);
      const glideShape = GLIDE_SHAPES[phone.slice(0, 2)];
      if (!glideShape) return { articulation, endMs };
      const nucleusEndMs = lerp(phones[index - 1]?.endMs ?? 0, endMs, NUCLEUS_RATIO);
      return [
        { articulation, endMs: nucleusEndMs },
        { articulation: glideShape, endMs },
      ];
    }),
  );
}
