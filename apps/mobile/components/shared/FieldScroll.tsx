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
import { onErrorsShown } from '@/lib/errors-shown';
import { useStableCallback } from '@/lib/use-stable-callback';

const MARGIN = 8;
/** An error stands under its control, which should come into view with it. */
const CONTROL_HEIGHT = 88;

const Reveal = createContext<((view: RefObject<View | null>) => void) | null>(null);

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

/** A scrolling body that brings a new error into view, or the topmost of several. */
export function FieldScroll({
  covered = 0,
  className,
  ref,
  children,
  ...scrollProps
}: FieldScrollProps): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const waiting = useRef<RefObject<View | null>[]>([]);
  useImperativeHandle(ref, () => scroll.current as ScrollView, []);

  async function showTopmost(): Promise<void> {
    const views = waiting.current.splice(0).flatMap(({ current }) => current ?? []);
    const frame = scroll.current?.getNativeScrollRef();
    if (!frame || !content.current || views.length === 0) return;
    const [shown, whole, errors] = await Promise.all([
      edgesOf(frame),
      edgesOf(content.current),
      Promise.all(views.map(edgesOf)),
    ]);
    const wanted = errors.reduce((one, other) => (other.top < one.top ? other : one));
    const below = wanted.bottom + MARGIN - (shown.bottom - covered);
    const above = wanted.top - CONTROL_HEIGHT - shown.top;
    const shift = Math.max(below, Math.min(above, 0));
    if (shift !== 0) {
      scroll.current?.scrollTo({ y: Math.max(0, shown.top - whole.top + shift), animated: false });
    }
  }

  const reveal = useStableCallback((view: RefObject<View | null>) => {
    // A frame later, the messages have been laid out.
    if (waiting.current.push(view) === 1) requestAnimationFrame(() => void showTopmost());
  });

  return (
    <ScrollView ref={scroll} tabIndex={0} keyboardShouldPersistTaps="handled" {...scrollProps}>
      <View ref={content} className={className} style={{ marginBottom: covered }}>
        <Reveal value={reveal}>{children}</Reveal>
      </View>
    </ScrollView>
  );
}

/** Give the ref to the view that holds the message. It is scrolled into view, and again at each refused save. */
export function useRevealed(message: string | null | undefined): RefObject<View | null> {
  const reveal = use(Reveal);
  const view = useRef<View>(null);
  useEffect(() => {
    if (!message || !reveal) return;
    reveal(view);
    return onErrorsShown(() => reveal(view));
  }, [message, reveal]);
  return view;
}
