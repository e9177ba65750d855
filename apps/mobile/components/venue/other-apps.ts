import type { VenueSummary } from '@breakfast/contract';
import { openURL } from 'expo-linking';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { absoluteUrl } from '@/lib/api/client';
import { shareText } from '@/components/sharing/share-text';
import { showToast } from '@/stores/toast';

/** The link holds the venue alone: the maps app finds the person by itself. */
function mapsLink({ name, lat, lon }: VenueSummary): string {
  const point = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  // Android reads the label from between brackets, which encodeURIComponent leaves as they are.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${point}&dirflg=w`,
    android: `geo:${point}?q=${point}(${label})`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${point}&travelmode=walking`,
  });
}

// In a browser, React Native opens a new tab, and Expo replaces the page.
export function openInMapsApp(venue: VenueSummary): void {
  Linking.openURL(mapsLink(venue)).catch(() =>
    showToast({ message: t('venue.directions.cannotOpen'), icon: 'alert-circle' }),
  );
}

/** The link holds the venue alone: a search can tell of a diet, and of where someone is staying. */
export function shareVenue({ id, name }: VenueSummary): void {
  void shareText(`${name}\n${absoluteUrl(`/app/venue/${id}`)}`, t('venue.linkCopied'));
}

export function callPhone(phone: string): void {
  openURL(`tel:${phone}`).catch(() =>
    showToast({ message: t('venue.cannotCall'), icon: 'alert-circle' }),
  );
}
