import { codeKind, type CodeKind } from '@breakfast/contract';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { useIsOnline } from '@/lib/connectivity';
import { codeIn } from '@/lib/code-links';
import { useLoaded } from '@/lib/use-loaded';
import { CameraFailure, CameraMessage } from './CameraMessage';
import { loadCamera } from './load-camera';
import { useScannedCodes } from './use-scanned-codes';

interface CodeScannerProps {
  kinds: CodeKind[];
  hint: string;
  /** Keeps the camera running, but reports nothing. */
  isPaused?: boolean;
  onCode: (code: string) => void;
}

function Viewfinder({ kinds, hint, isPaused = false, onCode }: CodeScannerProps): ReactNode {
  const { t } = useTranslation();
  const isWanted = (text: string): boolean => kinds.some((kind) => kind === codeKind(codeIn(text)));

  function report(text: string): void {
    if (isWanted(text)) onCode(codeIn(text));
  }

  const { see, stillInView } = useScannedCodes(report, isPaused);
  const camera = useLoaded('camera', loadCamera);
  const held = isPaused ? null : stillInView;

  if (!useIsOnline()) {
    return (
      <CameraMessage
        icon="wifi-off"
        title={t('common.offline')}
        message={t('points.camera.offlineHint')}
      />
    );
  }
  if (!camera.data)
    return camera.isError && <CameraFailure onRetry={() => void camera.refetch()} />;
  return (
    <camera.data.CameraFeed onScan={see}>
      <View className="flex-1 items-center justify-center gap-3 p-4">
        <View className="aspect-square max-h-60 flex-1 rounded-xl border-[3px] border-points-bright" />
        <View className="min-h-11 max-w-full justify-center">
          {held && isWanted(held) ? (
            <Button
              compact
              variant="tonal"
              icon="repeat"
              label={t('points.camera.again')}
              onPress={() => report(held)}
            />
          ) : (
            <View role="status" className="rounded-md bg-ink px-3 py-1.5">
              <AppText variant="caption" tone="inverse" className="text-center">
                {held ? t('points.camera.foreign') : hint}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </camera.data.CameraFeed>
  );
}

/** Reads our codes, each once. It fills its parent, and runs only while its screen is in front. */
export function CodeScanner(props: CodeScannerProps): ReactNode {
  const isFocused = useIsFocused();
  return <View className="flex-1 bg-inverse">{isFocused && <Viewfinder {...props} />}</View>;
}
