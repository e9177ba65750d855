import {
  createContext,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { ScrollView, View, type HostInstance, type ScrollViewProps } from 'react-native';
import { useStableCallback } from '@/lib/use-stable-callback';

const MARGIN = 8;

const Reveal = createContext<((view: View) => void) | null>(null);

function edgesOf(view: HostInstance): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

interface FieldScrollProps extends ScrollViewProps {
  /** How much of its lower end lies under something else. */
  covered?: number;
  /** For the content. */
  className: string;
  ref?: Ref<ScrollView>;
}

/** A scrolling body whose fields can bring their error into view. Focusing shows only the field itself. */
export function FieldScroll({
  covered = 0,
  className,
  ref,
  children,
  ...scrollProps
}: FieldScrollProps): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  useImperativeHandle(ref, () => scroll.current as ScrollView, []);

  const reveal = useStableCallback(async (view: View) => {
    const frame = scroll.current?.getNativeScrollRef();
    if (!frame || !content.current) return;
    const [shown, whole, wanted] = await Promise.all([
      edgesOf(frame),
      edgesOf(content.current),
      edgesOf(view),
    ]);
    const hidden = wanted.bottom + MARGIN - (shown.bottom - covered);
    if (hidden > 0)
      scroll.current?.scrollTo({ y: shown.top - whole.top + hidden, animated: false });
  });

  return (
    <ScrollView ref={scroll} tabIndex={0} keyboardShouldPersistTaps="handled" {...scrollProps}>
      <View ref={content} className={className} style={{ marginBottom: covered }}>
        <Reveal value={reveal}>{children}</Reveal>
      </View>
    </ScrollView>
  );
}

/** Give the ref to the view that holds the message. Each new message is scrolled into view. */
export function useRevealed(message: string | undefined): RefObject<View | null> {
  const reveal = use(Reveal);
  const view = useRef<View>(null);
  useEffect(() => {
    if (!message) return;
    // A frame later, the message has been laid out.
    const frame = requestAnimationFrame(() => view.current && reveal?.(view.current));
    return () => cancelAnimationFrame(frame);
  }, [message, reveal]);
  return view;
}
