import { use, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Href } from '@/lib/screens';
import { SHADOWS } from '@/lib/theme';
import { goBack } from '@/stores/navigation';
import { AppText } from './AppText';
import { TabBarHeight } from './clearance';
import { IconButton } from './IconButton';
import { usePageFocus } from './use-page-focus';

export interface PageHeaderProps {
  title: string;
  /** 1 keeps the header's height while its title changes. */
  titleLines?: 1 | 2;
  /** By default none on a tab and `back` elsewhere. */
  leading?: 'back' | 'close' | 'none';
  /** Where the button leads when no screen lies behind this one. */
  backTo?: Href;
  /** Replaces going back, as between the steps of a form. */
  onBack?: () => void;
  /** IconButtons at the right. */
  actions?: ReactNode;
  /** Stays under the title, edge to edge: a search box, chips, steps. */
  underTitle?: ReactNode;
}

export function PageHeader({
  title,
  titleLines = 2,
  leading,
  backTo,
  onBack,
  actions,
  underTitle,
}: PageHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const button = leading ?? (use(TabBarHeight) > 0 ? 'none' : 'back');
  const header = useRef<View>(null);
  usePageFocus(header);
  return (
    <View ref={header} className="z-10 bg-white" style={[SHADOWS.card, { paddingTop: top }]}>
      <View className="min-h-[68px] flex-row items-center gap-2 px-4 py-3">
        {button !== 'none' && (
          <IconButton
            icon={button === 'back' ? 'arrow-left' : 'x'}
            label={t(`common.${button}`)}
            onPress={onBack ?? (() => goBack(backTo))}
          />
        )}
        <AppText
          variant="title"
          level={1}
          numberOfLines={titleLines}
          maxFontSizeMultiplier={1.3}
          className={`min-w-0 flex-1 pt-0.5 web:outline-none ${button === 'none' ? '' : 'text-center'}`}
        >
          {title}
        </AppText>
        <View className={`flex-row justify-end gap-2 ${button === 'none' ? '' : 'min-w-11'}`}>
          {actions}
        </View>
      </View>
      {underTitle}
    </View>
  );
}
