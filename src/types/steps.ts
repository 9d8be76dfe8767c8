/** A synchronous computation that yields wherever its caller may pause or abandon it. */
export type Steps<Result> = Generator<void, Result, void>;
