import { createHash } from 'node:crypto';

/** A pseudorandom generator. The same `seed` always gives the same sequence. */
export class SeededRandom {
  private readonly seed: string;
  private counter = 0;

  constructor(seed: string) {
    this.seed = seed;
  }

  /** Both bounds are inclusive. */
  generateInteger(min: number, max: number): number {
    return min + (this.generateBytes().readUInt32BE() % (max - min + 1));
  }

  generateBoolean(truePercentage: number): boolean {
    return this.generateInteger(1, 100) <= truePercentage;
  }

  /** Returns a version 4 UUID. */
  generateId(): string {
    return this.generateBytes()
      .toString('hex', 0, 15)
      .replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
  }

  pickItem<T>(items: readonly T[]): T {
    const item = items[this.generateInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items is empty');
    return item;
  }

  private generateBytes(): Buffer {
    this.counter += 1;
    return createHash('sha256').update(`${this.seed}:${this.counter}`).digest();
  }
}
