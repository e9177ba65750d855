import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/shared/Notice';
import { Spinner } from '@/components/shared/Spinner';
import { useIsOnline } from '@/lib/connectivity';
import { useLoaded } from '@/lib/use-loaded';
import { loadEngine } from './engine';
import { LoadedMap } from './LoadedMap';
import type { StreetMapProps } from './map-props';
import { combinedFiles } from './street-style';
import { useServedFiles } from './use-served-files';

/** The app's one map. It fills its parent, which must have a height. */
export function StreetMap(props: StreetMapProps): ReactNode {
  const { t } = useTranslation();
  const engine = useLoaded('map', loadEngine);
  const servedFiles = useServedFiles();
  const [cannotDraw, setCannotDraw] = useState(false);
  const bundledFiles = engine.data?.bundledFiles;
  const files = useMemo(
    () => combinedFiles(bundledFiles, servedFiles),
    [bundledFiles, servedFiles],
  );
  // A map that was opened offline is started again once, when the network comes.
  const isOnline = useIsOnline();
  const [hasBeenOnline, setHasBeenOnline] = useState(isOnline);
  if (isOnline && !hasBeenOnline) {
    setHasBeenOnline(true);
    setCannotDraw(false);
  }

  function retry(): void {
    setCannotDraw(false);
    if (engine.isError) void engine.refetch();
  }

  function content(): ReactNode {
    if (cannotDraw || engine.isError) {
      return (
        <View className="flex-1 justify-center p-4">
          <Notice
            kind="warning"
            icon="map"
            message={t(cannotDraw ? 'map.cannotDraw' : 'map.notLoaded')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        </View>
      );
    }
    if (!engine.data || !files) return <Spinner />;
    return (
      <LoadedMap
        key={[hasBeenOnline, ...files.archives.map(({ tiles }) => tiles)].join()}
        Canvas={engine.data.Canvas}
        files={files}
        onFail={() => setCannotDraw(true)}
        {...props}
      />
    );
  }

  return <View className="flex-1 overflow-hidden bg-surface">{content()}</View>;
}
