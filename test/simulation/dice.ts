/** Seeded random choices (mulberry32). */
export class Dice {
  constructor(private state: number) {}

  fraction = () => {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(this.state ^ (this.state >>> 15), 1 | this.state);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };

  between = (min: number, max: number) => min + Math.floor(this.fraction() * (max - min + 1));

  chance = (probability: number) => this.fraction() < probability;

  pick = <T>(choices: readonly T[]): T => choices[this.between(0, choices.length - 1)];

  weighted<T>(choices: readonly (readonly [weight: number, choice: T])[]): T {
    let left = this.fraction() * choices.reduce((sum, [weight]) => sum + weight, 0);
    return choices.find(([weight]) => (left -= weight) < 0)![1];
  }
}
