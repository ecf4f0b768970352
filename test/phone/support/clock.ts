export const MINUTE = 60_000;

const realNow = Date.now;

/** The phone's two clocks. They move only when a test moves them. */
export const clock = { wall: realNow(), monotonic: 0 };

Date.now = () => clock.wall;
performance.now = () => clock.monotonic;

export function passTime(milliseconds: number) {
  clock.wall += milliseconds;
  clock.monotonic += milliseconds;
}

// Timers stay real, because the server is. They are recorded so that they can die with the app.
const timers = new Set<ReturnType<typeof setTimeout>>();
const realSetTimeout = setTimeout;

globalThis.setTimeout = (...args) => {
  const timer = realSetTimeout(...args);
  timers.add(timer);
  return timer;
};

export function cancelTimers() {
  timers.forEach(clearTimeout);
  timers.clear();
}

beforeEach(() => {
  clock.wall = realNow();
});
