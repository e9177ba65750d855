import { spaceCode } from '@breakfast/contract';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { CodeField } from '@/components/points/CodeField';
import { ScanSheet } from '@/components/scan/ScanSheet';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { useAnnouncement } from '@/components/shared/use-announcement';
import { friendsRead } from '@/lib/api/points';
import { useIsOnline } from '@/lib/connectivity';
import { useRead } from '@/lib/read';
import { TONES } from '@/lib/theme';
import type { Friend } from './use-friend';

const MOST_FRIENDS = 6;

interface FriendFieldProps extends Omit<ComponentProps<typeof CodeField>, 'label'> {
  friend: Friend;
  onChangeText: (text: string) => void;
}

/** The friend's code, typed, pasted or scanned, and the name that it belongs to. */
export function FriendField({ friend, ...field }: FriendFieldProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isScanning, setScanning] = useState(false);
  const friends = useRead(friendsRead).data?.friends.slice(0, MOST_FRIENDS) ?? [];
  const close = (): void => setScanning(false);
  useAnnouncement(friend.name);

  return (
    <View className="gap-2">
      <CodeField
        {...field}
        label={t('points.transfer.code')}
        hint={friend.name ? undefined : t('points.transfer.codeHint')}
        trailing={
          friend.isLoading ? (
            <View className="size-11 items-center justify-center">
              <ActivityIndicator aria-label={t('common.loading')} color={TONES.action} />
            </View>
          ) : (
            <IconButton
              variant="plain"
              icon="maximize"
              label={t('points.transfer.scan')}
              disabled={!isOnline}
              onPress={() => setScanning(true)}
            />
          )
        }
      />
      {field.value === '' && friends.length > 0 && (
        <View
          role="group"
          aria-label={t('points.transfer.recent')}
          className="flex-row flex-wrap gap-2"
        >
          {friends.map(({ code, displayName }) => (
            <Chip
              key={code}
              icon="user"
              label={displayName ?? spaceCode(code)}
              onPress={() => field.onChangeText(spaceCode(code))}
            />
          ))}
        </View>
      )}
      {friend.name && (
        <View role="status" className="flex-row items-center gap-2.5 rounded-md bg-good-wash p-2">
          <PhotoTile name={friend.name} size={36} />
          <AppText variant="strong" className="flex-1">
            {friend.name}
          </AppText>
          <View className="pr-1.5">
            <Icon name="check-circle" size={18} tone="good" />
          </View>
        </View>
      )}
      {isScanning && (
        <ScanSheet
          title={t('points.transfer.scan')}
          hint={t('points.transfer.scanHint')}
          kinds={['person']}
          footer={
            <Button variant="tonal" label={t('points.transfer.typeInstead')} onPress={close} />
          }
          onCode={(code) => field.onChangeText(spaceCode(code))}
          onClose={close}
        />
      )}
    </View>
  );
}
