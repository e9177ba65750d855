/** A phone runs the app only once. */
export function followOtherTabs(_entry: string, _ownToken: () => string | null): void {}
