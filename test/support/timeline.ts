interface Timer {
  due: number;
  callback(): void;
}

/** The true time, which the server and all phones share. It moves only when a test moves it. */
export class Timeline {
  monotonic = 0;
  private wallAtZero = Date.parse('2025-06-15T12:00:00Z');
  private timers: Timer[] = [];

  now = () => this.wallAtZero + this.monotonic;

  after(milliseconds: number, callback: () => void) {
    const timer = { due: this.monotonic + Math.round(milliseconds), callback };
    this.timers = [...this.timers, timer].sort((a, b) => a.due - b.due);
    return () => void (this.timers = this.timers.filter((other) => other !== timer));
  }

  /** Moves to the next timer and fires it. False when none is due by `limit`. */
  fireNext(limit = Infinity) {
    const [timer] = this.timers;
    if (!timer || timer.due > limit) return false;
    this.timers.shift();
    this.monotonic = timer.due;
    timer.callback();
    return true;
  }

  /** Time that passes while the phones sleep, so no timer fires. */
  sleep(milliseconds: number) {
    this.wallAtZero += milliseconds;
  }
}
