import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, Modal, PanResponder, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '@/lib/theme';
import { AppText } from './AppText';
import { FieldScroll } from './FieldScroll';
import { IconButton } from './IconButton';
import { AboveKeyboard, useIsKeyboardUp } from './keyboard';
import { useAnnouncement } from './use-announcement';

const RISE = 80;
const DRAG_TO_CLOSE = 80;

interface SheetProps {
  /** The children exist only while it is visible. A sheet may also be mounted just when needed. */
  visible?: boolean;
  title: string;
  /** Called by the close button, the backdrop, a drag down, Escape and Android's back. */
  onClose: () => void;
  children?: ReactNode;
  /** Pinned under the scrolling children. */
  footer?: ReactNode;
}

function Panel({ title, onClose, children, footer }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const homeBar = useIsKeyboardUp() ? 0 : insets.bottom;
  const [drop] = useState(() => new Animated.Value(RISE));
  const settle = useMemo(
    () =>
      Animated.timing(drop, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }),
    [drop],
  );
  useEffect(() => settle.start(), [settle]);

  const drag = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => dy > 6,
        onPanResponderMove: (_, { dy }) => drop.setValue(Math.max(0, dy)),
        onPanResponderEnd: (_, { dy }) => {
          settle.start();
          if (dy > DRAG_TO_CLOSE) onClose();
        },
      }),
    [drop, settle, onClose],
  );

  return (
    <Animated.View
      style={{
        zIndex: 1,
        flexShrink: 1,
        width: '100%',
        maxWidth: COLUMN_WIDTH,
        marginTop: insets.top + 24,
        transform: [{ translateY: drop }],
      }}
    >
      <View
        onAccessibilityEscape={onClose}
        className="shrink rounded-t-xl bg-white"
        style={{ paddingBottom: homeBar + 16 }}
      >
        <View {...drag.panHandlers} className="px-4 pt-2">
          <View className="h-1 w-10 self-center rounded-full bg-oat-80" />
          <View className="flex-row items-center gap-3 py-1">
            <AppText variant="title" level={2} maxFontSizeMultiplier={1.5} className="flex-1">
              {title}
            </AppText>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </View>
        </View>
        <FieldScroll className="gap-3 px-4 py-2">{children}</FieldScroll>
        {footer && <View className="gap-2 px-4 pt-2">{footer}</View>}
      </View>
    </Animated.View>
  );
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
            className="absolute inset-0 bg-oat-10/50"
          />
        </View>
      </AboveKeyboard>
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
      <OpenModal value={Platform.OS === 'ios' ? showOnTop : null}>
        <Layer {...panel} isCovered={top ? true : undefined} />
      </OpenModal>
      {top && <Layer {...top} />}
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
export function Sheet({ visible = true, ...panel }: SheetProps): ReactNode {
  const showOnTop = use(OpenModal);
  if (!visible) return null;
  return showOnTop ? (
    <InOpenModal panel={panel} showOnTop={showOnTop} />
  ) : (
    <InOwnModal panel={panel} />
  );
}
