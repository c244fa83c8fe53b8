import { addMinutes, toTimestamp, type Clock, type Timestamp } from '@alliance/core/time/timestamp';

/** A clock that can be set. It stands still unless `isRunning`. */
export class FakeClock implements Clock {
  private readonly isRunning: boolean;
  private baseTime: Timestamp;
  private setAtMilliseconds = Date.now();

  constructor(initialTime: Timestamp, { isRunning = false } = {}) {
    this.baseTime = initialTime;
    this.isRunning = isRunning;
  }

  getCurrentTime(): Timestamp {
    return toTimestamp(Date.parse(this.baseTime) + (this.isRunning ? Date.now() - this.setAtMilliseconds : 0));
  }

  setTime(time: Timestamp): void {
    this.baseTime = time;
    this.setAtMilliseconds = Date.now();
  }

  advanceMinutes(minuteCount: number): void {
    this.setTime(addMinutes(this.getCurrentTime(), minuteCount));
  }
}
