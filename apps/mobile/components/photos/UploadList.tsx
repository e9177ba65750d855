import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { FieldError } from '@/components/shared/FieldError';
import { IconButton } from '@/components/shared/IconButton';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { photoFailureText } from '@/lib/photos/photo-errors';
import { canRetry, dropUpload, sendUpload, type PhotoUpload } from '@/stores/photo-uploads';
import { Picture } from './Picture';

function FailedUpload({ upload }: { upload: PhotoUpload }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card padding="tight" className="flex-row items-center gap-2">
      <Picture uri={upload.uri} className="size-12" />
      <View className="flex-1 gap-2">
        <FieldError message={photoFailureText(upload.error)} />
        {canRetry(upload) && (
          <Button
            compact
            variant="tonal"
            icon="refresh-cw"
            label={t('common.retry')}
            onPress={() => sendUpload(upload.key)}
          />
        )}
      </View>
      <IconButton
        variant="plain"
        icon="x"
        label={t('registration.photos.skip')}
        onPress={() => void dropUpload(upload.key)}
      />
    </Card>
  );
}

/** The photo that is on its way, and each that failed. */
export function UploadList({ uploads }: { uploads: PhotoUpload[] }): ReactNode {
  const { t } = useTranslation();
  const inLine = uploads.filter(({ error }) => !error);
  const sending = inLine.find(({ share }) => share > 0) ?? inLine[0];
  const retriable = uploads.filter(canRetry);
  const progress = t('registration.photos.sending', { count: inLine.length });
  return (
    <>
      {sending && (
        <Card padding="tight" className="flex-row items-center gap-3">
          <Picture uri={sending.uri} className="size-12" />
          <View className="flex-1 gap-2">
            <AppText variant="label">{progress}</AppText>
            <ProgressBar share={sending.share} label={progress} />
          </View>
        </Card>
      )}
      {retriable.length > 1 && (
        <Button
          compact
          icon="upload"
          label={t('registration.photos.retryAll')}
          onPress={() => retriable.forEach(({ key }) => sendUpload(key))}
        />
      )}
      {uploads.map((upload) =>
        upload.error ? <FailedUpload key={upload.key} upload={upload} /> : null,
      )}
    </>
  );
}
