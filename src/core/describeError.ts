const MAX_MESSAGE_LENGTH = 240;
const MAX_CAUSE_COUNT = 3;

/** The forms in which an error message can hold a user's text, file name, picture or audio. */
const PRIVATE_DATA_PATTERNS = [
  /\b(?:file|content|ph|blob|data):[^\n]+/g,
  /(?<=^|[\s='"(])(?:projects)?\/[^\s/]+\/[^\n]+/g,
  /(?<=\b(?:text|word|fileName|headline|label)=)[^\n]+/g,
  /"[^"]*"|“[^”]*”/g,
  /[A-Za-z0-9+/]{48,}=*/g,
];

function describeValue(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A `ZodError`'s message is JSON, which the patterns would remove whole.
  if (!('issues' in error && Array.isArray(error.issues))) return `${error.name}: ${error.message}`;
  const issues = error.issues.map(({ path, code }) => `${path.join('.')} ${code}`);
  return `${error.name}: ${issues.join(', ')}`;
}

/** Returns `error` and its chain of causes as one line without private data. */
export function describeError(error: unknown, causeCount = MAX_CAUSE_COUNT): string {
  const description = PRIVATE_DATA_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, '<removed>'),
    describeValue(error),
  )
    .slice(0, MAX_MESSAGE_LENGTH)
    .replace(/\s+/g, ' ');
  return error instanceof Error && error.cause !== undefined && causeCount > 0
    ? `${description}; caused by ${describeError(error.cause, causeCount - 1)}`
    : description;
}
