import { createContext, use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '@/lib/theme';
import { AppText } from './AppText';
import { FieldScroll } from './FieldScroll';
import { IconButton } from './IconButton';
import { AboveKeyboard, useIsKeyboardUp } from './keyboard';
import { SheetMotion, SheetRoot } from './SheetMotion';
import { useAnnouncement } from './use-announcement';

/** The second tap of a double tap would land on whatever the first one opened. */
const DOUBLE_TAP_MS = 350;

interface SheetProps {
  /** The children exist only while it is visible. A sheet may also be mounted just when needed. */
  visible?: boolean;
  title: string;
  /** Called by the close button, the backdrop, a drag down, Escape and Android's back. */
  onClose: () => void;
  /** While its write is under way it cannot be closed, since that would stop nothing. */
  isBusy?: boolean;
  children?: ReactNode;
  /** Pinned under the scrolling children. */
  footer?: ReactNode;
}

function Panel({ title, onClose, isBusy, children, footer }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const homeBar = useIsKeyboardUp() ? 0 : insets.bottom;
  const handle = (
    <View collapsable={false} className="px-4 pt-2">
      <View className="h-1 w-10 self-center rounded-full bg-outline-soft" />
      <View className="flex-row items-center gap-3 py-1">
        <AppText variant="title" level={2} maxFontSizeMultiplier={1.5} className="flex-1">
          {title}
        </AppText>
        <IconButton icon="x" label={t('common.close')} disabled={isBusy} onPress={onClose} />
      </View>
    </View>
  );

  return (
    <SheetMotion
      style={{
        zIndex: 1,
        flexShrink: 1,
        width: '100%',
        maxWidth: COLUMN_WIDTH,
        marginTop: insets.top + 24,
      }}
      handle={handle}
      onDragAway={onClose}
    >
      {(draggable) => (
        <View
          onAccessibilityEscape={onClose}
          className="shrink rounded-t-xl bg-white"
          style={{ paddingBottom: homeBar + 16 }}
        >
          {draggable}
          <FieldScroll className="gap-3 px-4 py-2">{children}</FieldScroll>
          {footer && <View className="gap-2 px-4 pt-2">{footer}</View>}
        </View>
      )}
    </SheetMotion>
  );
}

function TapShield(): ReactNode {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp && <View collapsable={false} className="absolute inset-0 z-10" />;
}

function Layer({ isCovered, ...panel }: SheetProps & { isCovered?: boolean }): ReactNode {
  // A keyboard that is already up sends no event, so the panel would open behind it.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  return (
    <View aria-hidden={isCovered} className="absolute inset-0">
      <AboveKeyboard>
        <View className="flex-1 items-center justify-end">
          <Panel {...panel} />
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={panel.onClose}
            className="absolute inset-0 bg-ink/50"
          />
        </View>
      </AboveKeyboard>
      <TapShield />
    </View>
  );
}

type ShowOnTop = (panel: SheetProps | null) => void;

/** Two Modals that close together freeze iOS, so there a sheet's question shares the sheet's own. */
const OpenModal = createContext<ShowOnTop | null>(null);

function InOwnModal({ panel }: { panel: SheetProps }): ReactNode {
  const [top, showOnTop] = useState<SheetProps | null>(null);
  useAnnouncement(top?.title);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={panel.title}
      onRequestClose={(top ?? panel).onClose}
    >
      <SheetRoot>
        <OpenModal value={Platform.OS === 'ios' ? showOnTop : null}>
          <Layer {...panel} isCovered={top ? true : undefined} />
        </OpenModal>
        {top && <Layer {...top} />}
      </SheetRoot>
    </Modal>
  );
}

function InOpenModal({ panel, showOnTop }: { panel: SheetProps; showOnTop: ShowOnTop }): null {
  useLayoutEffect(() => {
    showOnTop(panel);
    return () => showOnTop(null);
  }, [panel, showOnTop]);
  return null;
}

/** A bottom sheet. The Modal under it holds the focus, and returns it on closing. */
export function Sheet({ visible = true, ...props }: SheetProps): ReactNode {
  const showOnTop = use(OpenModal);
  if (!visible) return null;
  const panel = props.isBusy ? { ...props, onClose: () => undefined } : props;
  return showOnTop ? (
    <InOpenModal panel={panel} showOnTop={showOnTop} />
  ) : (
    <InOwnModal panel={panel} />
  );
}
