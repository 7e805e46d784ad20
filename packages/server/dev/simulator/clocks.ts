import { Clock } from '../../src/clock/clock.js';

export abstract class AdjustableClock extends Clock {
  abstract advanceTime(milliseconds: number): void;
}

/** Changes only through `advanceTime`. */
export class ManualClock extends AdjustableClock {
  private time: number;

  constructor(startTime: Date) {
    super();
    this.time = startTime.getTime();
  }

  override getTime(): Date {
    return new Date(this.time);
  }

  override advanceTime(milliseconds: number): void {
    this.time += milliseconds;
  }
}

/** The system time plus `offsetMs`. */
export class OffsetClock extends AdjustableClock {
  constructor(public offsetMs = 0) {
    super();
  }

  override getTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  override advanceTime(milliseconds: number): void {
    this.offsetMs += milliseconds;
  }
}
