const DEADLINE_FROM_MS = 5_000;
const TICK_MS = 100;

const real = { setTimeout, setInterval, setImmediate };
const cancellations = [];

/**
 * Babel compiles a module when the app first needs it, which can block for a minute. A deadline, the app's or a test's,
 * therefore counts ticks, of which such a pause is only one.
 */
function setDeadline(callback, ms, ...args) {
  const ticker = real.setInterval(() => {
    if ((ms -= TICK_MS) > 0) return;
    clearInterval(ticker);
    callback(...args);
  }, TICK_MS);
  return ticker;
}

function tracked(start, cancel) {
  return (...args) => {
    const timer = start(...args);
    cancellations.push(() => cancel(timer));
    return timer;
  };
}

Object.assign(globalThis, {
  setTimeout: tracked(
    (...args) => (args[1] >= DEADLINE_FROM_MS ? setDeadline : real.setTimeout)(...args),
    clearTimeout,
  ),
  setInterval: tracked(real.setInterval, clearInterval),
  setImmediate: tracked(real.setImmediate, clearImmediate),
});

export function cancelTimers() {
  for (const cancel of cancellations.splice(0)) cancel();
}
