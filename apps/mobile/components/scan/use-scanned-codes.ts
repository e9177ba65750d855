import { useEffect, useRef, useState } from 'react';

/** How long a code has to be out of sight before it counts as shown anew. */
const GONE_MS = 3000;

interface ScannedCodes {
  see: (text: string) => void;
  /** What the camera still sees, although it has been reported. */
  stillInView: string | null;
}

/**
 * Turns the camera's stream of scans into one report for each time that a code is shown.
 * While paused, nothing new is reported and nothing counts as gone: a merchant tilts the phone to tap.
 */
export function useScannedCodes(onShown: (text: string) => void, isPaused: boolean): ScannedCodes {
  // A ref, since the camera can report a code many times before the next render.
  const reported = useRef(new Map<string, ReturnType<typeof setTimeout> | undefined>());
  const [stillInView, setStillInView] = useState<string | null>(null);

  function forgetLater(text: string): void {
    clearTimeout(reported.current.get(text));
    const timer = setTimeout(() => {
      reported.current.delete(text);
      setStillInView((current) => (current === text ? null : current));
    }, GONE_MS);
    reported.current.set(text, timer);
  }

  useEffect(() => {
    const timers = reported.current;
    if (isPaused) return;
    [...timers.keys()].forEach(forgetLater);
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [isPaused]);

  function see(text: string): void {
    if (isPaused) return;
    const isNew = !reported.current.has(text);
    forgetLater(text);
    setStillInView(isNew ? null : text);
    if (isNew) onShown(text);
  }

  return { see, stillInView };
}
