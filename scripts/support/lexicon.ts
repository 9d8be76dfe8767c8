import EnglishG2P from 'phonemize/en-g2p';
import { createLexicon, type Lexicon } from '../../src/core/speech/synthesis/lexicon';
import { readDictionary } from '../worker/binaries/pronouncingDictionary';

/** Returns the media worker's lexicon for use in Node. */
export function createNodeLexicon(): Lexicon {
  const rules = new EnglishG2P();
  return createLexicon(readDictionary(), (word) => rules.predict(word));
}
