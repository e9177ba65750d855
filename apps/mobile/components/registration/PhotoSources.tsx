import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';

interface PhotoSourcesProps {
  /** How many may be chosen at once. A browser and some Android pickers give more. */
  room: number;
  onChosen: (uris: string[]) => void;
  disabled?: boolean;
  /** For use inside a form, where saving is the main action. */
  quiet?: boolean;
}

/** The camera and the gallery. The system's own gallery picker needs no permission. */
export function PhotoSources({ room, onChosen, disabled, quiet }: PhotoSourcesProps): ReactNode {
  const { t } = useTranslation();
  const [trouble, setTrouble] = useState<'cameraDenied' | 'pickerFailed' | null>(null);

  async function take(picking: Promise<ImagePickerResult>): Promise<void> {
    setTrouble(null);
    const result = await picking.catch(() => setTrouble('pickerFailed'));
    if (result?.assets) onChosen(result.assets.map(({ uri }) => uri));
  }

  async function openCamera(): Promise<void> {
    // A browser asks by itself, and opens its picker only straight from the tap.
    const isAllowed = Platform.OS === 'web' || (await requestCameraPermissionsAsync()).granted;
    if (isAllowed) await take(launchCameraAsync());
    else setTrouble('cameraDenied');
  }

  function openGallery(): void {
    const several = { allowsMultipleSelection: true, selectionLimit: room, orderedSelection: true };
    void take(launchImageLibraryAsync(room > 1 ? several : {}));
  }

  const settings = { label: t('common.openSettings'), onPress: () => void Linking.openSettings() };
  const shared = { disabled, compact: quiet, className: 'grow' };
  return (
    <View className="gap-2">
      {trouble && (
        <Notice
          kind="warning"
          message={t(`registration.photos.${trouble}`)}
          action={trouble === 'cameraDenied' ? settings : undefined}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...shared}
          variant="tonal"
          icon="camera"
          label={t('registration.photos.camera')}
          onPress={() => void openCamera()}
        />
        <Button
          {...shared}
          variant={quiet ? 'tonal' : 'primary'}
          icon="image"
          label={t('registration.photos.gallery')}
          onPress={openGallery}
        />
      </View>
    </View>
  );
}
