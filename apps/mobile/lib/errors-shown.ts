const listeners = new Set<() => void>();

/** A form says this at each refused save, since the errors that it shows may be the same as before. */
export function tellErrorsShown(): void {
  listeners.forEach((listener) => listener());
}

export function onErrorsShown(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
