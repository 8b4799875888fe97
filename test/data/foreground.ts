const listeners = new Set();

export function onForegroundChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function setForeground(isInFront) {
  for (const listener of listeners) listener(isInFront);
}
