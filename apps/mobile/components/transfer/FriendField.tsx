import { spaceCode } from '@breakfast/contract';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { CodeField } from '@/components/points/CodeField';
import { CodeScanner } from '@/components/scan/CodeScanner';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { Sheet } from '@/components/shared/Sheet';
import { useAnnouncement } from '@/components/shared/use-announcement';
import { useIsOnline } from '@/lib/connectivity';
import { feelSuccess } from '@/lib/haptics';
import { TONES } from '@/lib/theme';
import { useRecentFriends } from '@/stores/recent-friends';
import type { Friend } from './use-friend';

interface FriendFieldProps extends Omit<ComponentProps<typeof CodeField>, 'label'> {
  friend: Friend;
  onChangeText: (text: string) => void;
}

/** The friend's code, typed, pasted or scanned, and the name that it belongs to. */
export function FriendField({ friend, ...field }: FriendFieldProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isScanning, setScanning] = useState(false);
  const { friends } = useRecentFriends();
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
          {friends.map(({ code, name }) => (
            <Chip
              key={code}
              icon="user"
              label={name}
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
      <Sheet
        visible={isScanning}
        title={t('points.transfer.scan')}
        onClose={close}
        footer={<Button variant="tonal" label={t('points.transfer.typeInstead')} onPress={close} />}
      >
        <View className="h-80 overflow-hidden rounded-lg">
          <CodeScanner
            kinds={['person']}
            hint={t('points.transfer.scanHint')}
            onCode={(code) => {
              feelSuccess();
              field.onChangeText(spaceCode(code));
              close();
            }}
          />
        </View>
      </Sheet>
    </View>
  );
}
