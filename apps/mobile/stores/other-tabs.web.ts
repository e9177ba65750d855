/**
 * Starts the app again when another tab signs in or out. Left with the old account, this tab would
 * write over the new one's storage, and clear it at its first refused request.
 */
export function followOtherTabs(entry: string, ownToken: () => string | null): void {
  window.addEventListener('storage', ({ key }) => {
    if (key !== entry) return;
    const saved: { state: { token: string | null } } | null = JSON.parse(
      localStorage.getItem(entry) ?? 'null',
    );
    if ((saved?.state.token ?? null) !== ownToken()) window.location.reload();
  });
}
