import moment from 'moment';

/** A calendar day as `YYYY-MM-DD`. Days compare as text and have no time zone. */
export type Day = string;

export const EARLIEST_DAY: Day = '1900-01-01';

const DAY_FORMAT = 'YYYY-MM-DD';

/** The day that the device's calendar shows at an instant. */
export function localDay(instant: Date | number): Day {
  return moment(instant).format(DAY_FORMAT);
}

/** Noon, because daylight saving skips midnight in some zones. */
export function localNoon(day: Day): Date {
  return moment(day, DAY_FORMAT, true).hour(12).toDate();
}

/** The latest day that has begun anywhere, which is as much as a server can check. */
export function tomorrowInUtc(instant: number): Day {
  return new Date(instant + 24 * 60 * 60 * 1000).toISOString().slice(0, DAY_FORMAT.length);
}

/** The last day that a form accepts. One already saved stays valid: it may come from a time zone that is ahead. */
export function laterDay(today: Day, saved: Day = today): Day {
  return saved > today ? saved : today;
}

export function formatDay(day: Day): string {
  return moment.utc(day, DAY_FORMAT, true).format('D MMM YYYY');
}
