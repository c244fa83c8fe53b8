const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so that the demo is the same on every run. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = (seed * MULTIPLIER) % MODULUS;
  }

  /** Returns an integer from `min` to `max`, inclusive. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  getBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  /** Returns a number from 0 up to 1. */
  getFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }
}
