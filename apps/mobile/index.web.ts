// First, as in the router's own entry, or Fast Refresh fails.
import '@expo/metro-runtime';
// These start work that goes on while the rest of the script runs.
import '@/lib/fonts';
import '@/lib/warm-intl';
// These act as they load, which has to be before any screen does.
import '@/lib/i18n';
import '@/lib/wanted-link';
import { registerRootComponent } from 'expo';
import { BrowserApp } from '@/components/navigation/BrowserApp';
import { whenReady } from '@/components/navigation/use-is-ready';

// With the fonts and the saved state at hand, one render draws the first screen with its content.
void whenReady.then(() => registerRootComponent(BrowserApp));
