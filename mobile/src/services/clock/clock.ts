export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** The device's IANA time zone, which can differ from the user's stored one. */
  getTimeZone(): string;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
