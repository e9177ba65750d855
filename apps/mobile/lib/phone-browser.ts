import { Platform } from 'react-native';

interface InstallPrompt extends Event {
  prompt: () => Promise<unknown>;
}

let installPrompt: InstallPrompt | undefined;

// Chrome offers its prompt once, soon after the page has loaded.
if (Platform.OS === 'web') {
  window.addEventListener('beforeinstallprompt', (event) => {
    event.preventDefault();
    installPrompt = event as InstallPrompt;
  });
}

/** The kind of phone whose browser shows the app in a tab, or null anywhere else. */
export function phoneBrowser(): 'ios' | 'android' | null {
  if (Platform.OS !== 'web' || matchMedia('(display-mode: standalone)').matches) return null;
  const { userAgent, maxTouchPoints } = navigator;
  if (/Android/.test(userAgent)) return 'android';
  // An iPad calls itself a Mac.
  return /iPhone|iPad|Macintosh/.test(userAgent) && maxTouchPoints > 0 ? 'ios' : null;
}

/** The browser's own way to add the app to the home screen, where it has one. */
export function homeScreenPrompt(): (() => Promise<unknown>) | undefined {
  return installPrompt?.prompt.bind(installPrompt);
}

/** From a phone's browser, asks for the same screen in the installed app. */
export function openInApp(path: string): void {
  window.location.assign(`breakfast:/${path}`);
}
