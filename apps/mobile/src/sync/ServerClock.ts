import {
  getMillisecondsBetween,
  MILLISECONDS_PER_MINUTE,
  toTimestamp,
  type Clock,
  type Timestamp,
} from '@alliance/core/time/timestamp';
import { Ticker } from './Ticker.ts';

/** A smaller difference is network latency. */
const TOLERANCE_MILLISECONDS = 2000;

/** The device's clock, corrected to the server's, which decides deadlines. */
export class ServerClock implements Clock {
  private readonly deviceClock: Clock;
  private readonly onOffsetChange: (offsetMilliseconds: number) => void;
  private readonly minuteTicker = new Ticker(this, MILLISECONDS_PER_MINUTE);
  private readonly secondTicker = new Ticker(this, 1000);
  private offsetMilliseconds = 0;

  constructor(deviceClock: Clock, onOffsetChange: (offsetMilliseconds: number) => void) {
    this.deviceClock = deviceClock;
    this.onOffsetChange = onOffsetChange;
  }

  getCurrentTime(): Timestamp {
    return toTimestamp(Date.parse(this.deviceClock.getCurrentTime()) + this.offsetMilliseconds);
  }

  /** Returns what the device's own clock reads at the server time `timestamp`. */
  toDeviceTime(timestamp: Timestamp): Timestamp {
    return toTimestamp(Date.parse(timestamp) - this.offsetMilliseconds);
  }

  /** Returns the current time, and re-runs the calling observer at each full minute. */
  observeMinute(): Timestamp {
    this.minuteTicker.atom.reportObserved();
    return this.getCurrentTime();
  }

  /** Returns the current time, and re-runs the calling observer each second. Call it in a leaf component. */
  observeSecond(): Timestamp {
    this.secondTicker.atom.reportObserved();
    return this.getCurrentTime();
  }

  synchronize(serverTime: Timestamp): void {
    const offsetMilliseconds = getMillisecondsBetween(this.deviceClock.getCurrentTime(), serverTime);
    if (Math.abs(offsetMilliseconds - this.offsetMilliseconds) < TOLERANCE_MILLISECONDS) return;
    this.setOffset(offsetMilliseconds);
    this.onOffsetChange(offsetMilliseconds);
  }

  setOffset(offsetMilliseconds: number): void {
    this.offsetMilliseconds = offsetMilliseconds;
    this.tick();
  }

  /** Re-runs every observer. Timers do not advance while the app is suspended. */
  tick(): void {
    this.minuteTicker.tick();
    this.secondTicker.tick();
  }
}
