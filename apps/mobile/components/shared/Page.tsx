import type { ReactNode, Ref } from 'react';
import { View, type ScrollView } from 'react-native';
import { SHADOWS } from '@/lib/theme';
import { useBottomClearance } from './clearance';
import { FieldScroll } from './FieldScroll';
import { AboveKeyboard } from './keyboard';
import { OfflineBanner } from './OfflineBanner';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { useDocumentTitle } from './use-document-title';

interface PageProps extends PageHeaderProps {
  children: ReactNode;
  /** The screen's main action, pinned above the keyboard. */
  footer?: ReactNode;
  /** False gives the children the whole body with no padding, for a PagedList, a map or a camera. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Tells how far down the page is scrolled. */
  onScroll?: (offset: number) => void;
  /** Replaces the standard header. It must hold the heading of level 1 and clear the status bar. */
  header?: ReactNode;
  /** The body has its own offline banner, which replaces the standard one. */
  tellsOffline?: boolean;
}

/** The frame of every screen. */
export function Page({
  children,
  footer,
  scroll = true,
  scrollRef,
  onScroll,
  header,
  tellsOffline = false,
  ...headerProps
}: PageProps): ReactNode {
  const clearance = useBottomClearance();
  useDocumentTitle(headerProps.title);
  return (
    <View role="main" className="flex-1 bg-page">
      <AboveKeyboard>
        {header === undefined ? <PageHeader {...headerProps} /> : header}
        {!tellsOffline && <OfflineBanner />}
        {scroll ? (
          <FieldScroll
            className="grow gap-3 p-4"
            covered={footer ? 0 : clearance}
            ref={scrollRef}
            onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
            scrollEventThrottle={100}
            contentContainerStyle={{ flexGrow: 1 }}
          >
            {children}
          </FieldScroll>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && (
          <View
            className="gap-2 bg-white px-4 pt-3"
            style={[SHADOWS.float, { paddingBottom: 12 + clearance }]}
          >
            {footer}
          </View>
        )}
      </AboveKeyboard>
    </View>
  );
}
