export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** IANA name, such as `Asia/Kolkata`. */
  getTimeZone(): string;
}
