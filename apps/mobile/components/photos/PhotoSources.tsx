import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
  type ImagePickerResult,
} from 'expo-image-picker';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';

interface PhotoSourcesProps {
  /** How many may be chosen at once. A browser and some Android pickers give more. */
  room: number;
  onChosen: (uris: string[]) => void;
  /** Told when the camera or the gallery comes in front of the app, and when it has gone. */
  onPicking?: (isPicking: boolean) => void;
  disabled?: boolean;
  /** For use inside a form, where saving is the main action. */
  quiet?: boolean;
}

// Android's code also covers the storage permission, which its camera needs up to Android 9.
const DENIALS: unknown[] = ['ERR_MISSING_CAMERA_PERMISSION', 'ERR_USER_REJECTED_PERMISSIONS'];

async function openCamera(): Promise<ImagePickerResult> {
  // Android and a browser ask by themselves.
  if (Platform.OS === 'ios') await requestCameraPermissionsAsync();
  return launchCameraAsync();
}

function openGallery(room: number): Promise<ImagePickerResult> {
  return launchImageLibraryAsync({
    // iOS then converts HEIC itself. The resizer fails on a 10-bit HDR original.
    preferredAssetRepresentationMode: Representation.Compatible,
    ...(room > 1 && {
      allowsMultipleSelection: true,
      selectionLimit: room,
      orderedSelection: true,
    }),
  });
}

/** The camera and the gallery. The system's own gallery picker needs no permission. */
export function PhotoSources({
  room,
  onChosen,
  onPicking,
  disabled,
  quiet,
}: PhotoSourcesProps): ReactNode {
  const { t } = useTranslation();
  const [trouble, setTrouble] = useState<'cameraDenied' | 'pickerFailed' | null>(null);
  const isOpen = useRef(false);

  async function take(pick: () => Promise<ImagePickerResult>): Promise<void> {
    // On iOS a second launch orphans the open picker, which then cannot be closed.
    // A browser may never say that its own was cancelled.
    if (isOpen.current && Platform.OS !== 'web') return;
    isOpen.current = true;
    setTrouble(null);
    onPicking?.(true);
    const result = await pick().catch((error: { code?: string }) =>
      setTrouble(DENIALS.includes(error.code) ? 'cameraDenied' : 'pickerFailed'),
    );
    isOpen.current = false;
    onPicking?.(false);
    if (result?.assets) onChosen(result.assets.map(({ uri }) => uri));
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
          onPress={() => void take(openCamera)}
        />
        <Button
          {...shared}
          variant={quiet ? 'tonal' : 'primary'}
          icon="image"
          label={t('registration.photos.gallery')}
          onPress={() => void take(() => openGallery(room))}
        />
      </View>
    </View>
  );
}
