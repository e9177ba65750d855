import { getPendingResultAsync } from 'expo-image-picker';

/** Android may end the app while its camera or gallery is in front. It then hands the result over, once. */
export async function takePendingPhotos(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result && result.assets ? result.assets.map(({ uri }) => uri) : [];
}
