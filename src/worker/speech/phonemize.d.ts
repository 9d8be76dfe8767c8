/** The package's `exports` names a declaration file that it does not contain. */
declare module 'phonemize/en-g2p' {
  export default class EnglishG2P {
    /** Returns IPA. */
    predict(word: string): string | null;
  }
}
