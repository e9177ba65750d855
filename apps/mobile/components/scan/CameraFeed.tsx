import {
  CameraView,
  PermissionStatus,
  useCameraPermissions,
  type BarcodeScanningResult,
} from 'expo-camera';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { useStableCallback } from '@/lib/use-stable-callback';
import { CameraFailure, CameraMessage } from './CameraMessage';

interface CameraFeedProps {
  /** Called over and over while a code is in view. */
  onScan: (text: string) => void;
  /** Drawn over the picture. */
  children: ReactNode;
}

/** The only module that imports expo-camera, so that a browser loads it when first used. */
export function CameraFeed({ onScan, children }: CameraFeedProps): ReactNode {
  const { t } = useTranslation();
  const [permission, ask, check] = useCameraPermissions();
  const [hasFailed, setFailed] = useState(false);
  const [returns, setReturns] = useState(0);
  // Android reports an expired "Only this time" as denied for good. Asking tells the two apart,
  // and shows nothing when it really is.
  const isWorthAsking =
    permission?.status === PermissionStatus.UNDETERMINED ||
    (permission?.granted === false && !permission.canAskAgain);
  // On the web the camera keeps the first callback that it was given.
  // Android's `data` is a form for display, which may leave out part of an address.
  const report = useStableCallback(({ raw, data }: BarcodeScanningResult) => onScan(raw ?? data));

  useEffect(() => {
    if (isWorthAsking) void ask();
  }, [isWorthAsking, ask]);

  // The person may come back from Settings, or from the app that held the camera.
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      setFailed(false);
      // A phone's camera resumes by itself. A browser may have ended the stream, which is not reopened.
      if (Platform.OS === 'web') setReturns((count) => count + 1);
      void check();
    });
    return () => watch.remove();
  }, [check]);

  if (!permission) return null;
  if (!permission.granted) {
    const isInBrowser = Platform.OS === 'web';
    const canAsk = permission.canAskAgain || isInBrowser;
    return (
      <CameraMessage
        title={t('points.camera.off')}
        message={t(isInBrowser ? 'points.camera.allowInBrowser' : 'points.camera.allow')}
      >
        <Button
          compact
          variant="tonal"
          label={t(canAsk ? 'points.camera.turnOn' : 'common.openSettings')}
          onPress={() => void (canAsk ? ask() : Linking.openSettings())}
        />
      </CameraMessage>
    );
  }
  if (hasFailed) return <CameraFailure onRetry={() => setFailed(false)} />;
  return (
    <>
      <CameraView
        key={returns}
        facing="back"
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={report}
        onMountError={() => setFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </>
  );
}
