/** A phone app has all its code installed already. */
export function fetchAhead(): void {}
