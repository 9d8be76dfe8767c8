export interface ReadingOptions {
  /** True if the user's region writes the day before the month. */
  isDayFirst: boolean;
  /** `word` is in lower case. */
  isKnownWord(word: string): boolean;
}

export interface TokenContext extends ReadingOptions {
  /** The text on each side of the token. */
  before: string;
  after: string;
}

/** One kind of token, such as a date or a price. */
export interface TokenClass {
  /** A sticky pattern. */
  pattern: RegExp;
  /**
   * Returns the token as space-separated words and punctuation, or null if it belongs to a later
   * class. A group that did not match is an empty string.
   */
  readToken(groups: string[], context: TokenContext): string | null;
}

/** Matches where neither a letter nor a digit follows. */
export const TOKEN_END = String.raw`(?![\p{L}\d])`;

/** `source` is matched without regard to case. */
export function defineTokenClass(source: string, readToken: TokenClass['readToken']): TokenClass {
  return { pattern: new RegExp(source, 'iuy'), readToken };
}

/** Parses comma-separated entries, each a key followed by a space and its value. */
export function parseTable(entries: string): Map<string, string> {
  return new Map(
    entries.split(',').map((entry) => {
      const [key, ...words] = entry.trim().split(/\s+/);
      return [key, words.join(' ')];
    }),
  );
}
