/** A phone has every screen in its bundle already. */
export function usePreloadedScreens(): void {}
