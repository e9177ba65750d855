import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UnseenBadge } from '@/components/points/UnseenBadge';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Tap } from '@/components/shared/Tap';
import type { TabName } from '@/lib/screens';
import { ROLE_COLORS, SHADOWS, TEXT_SIZES } from '@/lib/theme';
import { openScreen } from '@/stores/navigation';
import { useMode } from '@/stores/session';
import { MODE_TABS, TAB_ICONS } from './tabs';

const BAR_HEIGHT = 64;
const BAR_MARGIN = 12;
const BUTTON_RISE = 20;
export const TAB_BAR_HEIGHT = BAR_MARGIN + BAR_HEIGHT + BUTTON_RISE;

interface TabButtonProps {
  name: TabName;
  isRaised: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isRaised, isSelected, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const tone = isSelected ? 'action' : 'muted';
  const [fontSize, lineHeight] = TEXT_SIZES.xs;
  return (
    <Tap
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className="grow basis-11 items-center justify-end gap-1 rounded-md pb-2.5"
      style={{
        height: BAR_HEIGHT + (isRaised ? BUTTON_RISE : 0),
        marginTop: isRaised ? -BUTTON_RISE : 0,
      }}
    >
      {isRaised ? (
        <View
          className="-mb-0.5 size-[58px] items-center justify-center rounded-full border-4 border-white bg-action"
          style={SHADOWS.card}
        >
          <Icon name={TAB_ICONS[name]} size={24} tone="inverse" />
        </View>
      ) : (
        <Icon name={TAB_ICONS[name]} size={22} tone={tone} />
      )}
      {/* As in the platforms' own tab bars, labels keep their size: five have to fit in a row. */}
      <AppText
        variant={isSelected ? 'tinyStrong' : 'tiny'}
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize, lineHeight }}
        className="web:whitespace-nowrap"
      >
        {t(`common.tabs.${name}`)}
      </AppText>
      {name === 'wallet' && <UnseenBadge kind="transactions" />}
      {name === 'inbox' && <UnseenBadge kind="messages" />}
    </Tap>
  );
}

export function FloatingTabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { all, raised } = MODE_TABS[useMode()];
  return (
    <View
      role="navigation"
      aria-label={t('common.tabs.label')}
      className="absolute inset-x-0 bottom-0 px-3"
      style={{ paddingBottom: insets.bottom + BAR_MARGIN }}
    >
      {/* A list fades out behind the bar, so that no slice of text shows under it. */}
      <LinearGradient
        colors={[`${ROLE_COLORS.page}00`, ROLE_COLORS.page]}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="tablist"
        className="flex-row items-end rounded-xl bg-white px-1"
        style={SHADOWS.float}
      >
        {all.map((name) => (
          <TabButton
            key={name}
            name={name}
            isRaised={name === raised}
            isSelected={name === state.routes[state.index]?.name}
            onPress={() => openScreen(`/${name}`)}
          />
        ))}
      </View>
    </View>
  );
}
