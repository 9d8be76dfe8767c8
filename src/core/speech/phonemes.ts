import type { Viseme, VisemeShape } from '../../types/viseme';

/** A phone that starts where its predecessor ends. Names outside ARPAbet denote silence. */
export interface TimedPhone {
  phone: string;
  endMs: number;
}

/**
 * Tongue consonants have no lip shape of their own. A `coronal` raises the jaw and keeps the
 * rounding of the adjacent vowel; a `dorsal` takes that vowel's whole shape.
 */
export type Articulation = Exclude<VisemeShape, 'TH' | 'DD' | 'SS' | 'CH'> | 'coronal' | 'dorsal';

const PHONES_BY_ARTICULATION: [Articulation, string][] = [
  ['A', 'AA AE AH AX AY AW'],
  ['E', 'EH EY IH IY Y'],
  ['O', 'AO OW OY'],
  ['U', 'UH UW W'],
  ['MBP', 'M B P'],
  ['FV', 'F V'],
  ['coronal', 'T D N S Z TH DH SH ZH CH JH R ER AXR'],
  ['dorsal', 'K G NG HH L'],
];

const ARTICULATION_BY_PHONE = new Map(
  PHONES_BY_ARTICULATION.flatMap(([articulation, phones]) =>
    phones.split(' ').map((phone) => [phone, articulation] as const),
  ),
);

/** `phone` is case-insensitive. */
export function getArticulation(phone: string): Articulation {
  return ARTICULATION_BY_PHONE.get(phone.toUpperCase()) ?? 'rest';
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
export function convertPhonesToVisemes(phones: readonly TimedPhone[]): Viseme[] {
  const articulations = phones.map(({ phone }) => getArticulation(phone)).concat('rest');
  const startTimesMs = [0, ...phones.map(({ endMs }) => Math.round(endMs))];
  return mergeRepeatedVisemes(
    startTimesMs.map((tMs, index) => ({ tMs, shape: resolveShape(articulations, index) })),
  );
}
