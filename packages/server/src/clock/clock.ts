export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 60 * SECONDS_PER_MINUTE;
export const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;

/** The only source of the current time, for deadlines in SQL too. */
export abstract class Clock {
  abstract getTime(): Date;
}

export class SystemClock extends Clock {
  getTime(): Date {
    return new Date();
  }
}

export function addSeconds(time: Date, seconds: number): Date {
  return new Date(time.getTime() + seconds * 1000);
}
