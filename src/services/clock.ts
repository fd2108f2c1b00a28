export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** The device's IANA time zone. */
  timeZone(): string;
  /** Runs `task` once, and returns the way to cancel it. */
  after(delay: number, task: () => void): () => void;
}
