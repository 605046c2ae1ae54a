/** A calendar date with no time zone: `YYYY-MM-DD`. Local dates compare correctly as strings. */
export type LocalDate = string;

/** A wall-clock time with no time zone: `HH:mm`. */
export type LocalTime = string;

/** An ISO 8601 instant with the UTC offset of its location: `2027-05-10T13:35:00+02:00`. */
export type Timestamp = string;

/** A timestamp, or milliseconds since the Unix epoch. */
export type Instant = Timestamp | number;

export interface WallTime {
  date: LocalDate;
  time: LocalTime;
  /** IANA zone name, such as "Europe/Lisbon". */
  timeZone: string;
}
