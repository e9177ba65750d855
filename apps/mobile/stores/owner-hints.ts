import { createSavedStore, useIsRestored } from './saved-store';

const useHints = createSavedStore({
  name: 'owner-hints',
  version: 1,
  initial: { hidden: [] as string[] },
});

/** The suggestions that the owner has turned down or followed. Undefined until that is known. */
export function useHiddenHints(): string[] | undefined {
  const { hidden } = useHints();
  return useIsRestored(useHints) ? hidden : undefined;
}

export function hideHint(name: string): void {
  useHints.setState(({ hidden }) => ({ hidden: [...new Set([...hidden, name])] }));
}
