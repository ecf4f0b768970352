export interface Clock {
  /** Wall time, which the owner can set. */
  now(): number;
  /** Never goes backwards, but stops while the phone sleeps. */
  monotonic(): number;
  /** Returns a function that cancels the callback. */
  after(milliseconds: number, callback: () => void): () => void;
}
