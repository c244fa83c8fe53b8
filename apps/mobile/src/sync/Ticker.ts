import type { Clock } from '@alliance/core/time/timestamp';
import { createAtom, runInAction, type IAtom } from 'mobx';

/** An atom that changes at each multiple of `intervalMilliseconds`, and runs a timer only while it is observed. */
export class Ticker {
  readonly atom: IAtom;
  private readonly clock: Clock;
  private readonly intervalMilliseconds: number;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(clock: Clock, intervalMilliseconds: number) {
    this.clock = clock;
    this.intervalMilliseconds = intervalMilliseconds;
    this.atom = createAtom(
      'Ticker',
      () => this.startTimer(),
      () => this.stopTimer(),
    );
  }

  tick(): void {
    if (this.timer === undefined) return;
    this.startTimer();
    runInAction(() => this.atom.reportChanged());
  }

  private startTimer(): void {
    this.stopTimer();
    const elapsedMilliseconds = Date.parse(this.clock.getCurrentTime()) % this.intervalMilliseconds;
    this.timer = setTimeout(() => this.tick(), this.intervalMilliseconds - elapsedMilliseconds);
  }

  private stopTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
