import {
  createContext,
  useContext,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View, type HostInstance } from 'react-native';

import { layout } from '../layout';
import { contentStyle } from '../Screen';
import { spacing } from '../tokens';

const REVEAL_MARGIN = spacing.xxl;

interface FormScroller {
  /** Scrolls `view` into the viewport. Of several calls in one frame, the first wins. */
  revealView(view: HostInstance | null): void;
  /** Keeps `view` in the viewport while the keyboard resizes it. */
  setFocusedView(view: HostInstance | null): void;
}

const FormScrollerContext = createContext<FormScroller | null>(null);

/** Null outside a `FormScrollView`. */
export function useFormScroller(): FormScroller | null {
  return useContext(FormScrollerContext);
}

/** A form's scrolling column, which keeps the focused field and the first error visible. */
export function FormScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const focusedViewRef = useRef<HostInstance | null>(null);
  const isRevealPendingRef = useRef(false);

  const scroller = useMemo((): FormScroller => {
    function scrollToInterval(top: number, bottom: number): void {
      const { offset, height } = viewportRef.current;
      const y = Math.max(0, Math.min(top, Math.max(offset, bottom - height)));
      if (y !== offset) scrollViewRef.current?.scrollTo({ y });
    }
    function revealView(view: HostInstance | null): void {
      if (!view || isRevealPendingRef.current) return;
      isRevealPendingRef.current = true;
      requestAnimationFrame(() => {
        isRevealPendingRef.current = false;
        if (!contentRef.current) return;
        view.measureLayout(contentRef.current, (_x, y, _width, height) =>
          scrollToInterval(y - REVEAL_MARGIN, y + height + REVEAL_MARGIN),
        );
      });
    }
    return {
      revealView,
      setFocusedView(view) {
        focusedViewRef.current = view;
        revealView(view);
      },
    };
  }, []);

  return (
    <FormScrollerContext value={scroller}>
      <ScrollView
        ref={scrollViewRef}
        style={layout.fill}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          viewportRef.current.offset = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => {
          viewportRef.current.height = nativeEvent.layout.height;
          scroller.revealView(focusedViewRef.current);
        }}
      >
        <View ref={contentRef} collapsable={false} style={contentStyle}>
          {children}
        </View>
      </ScrollView>
    </FormScrollerContext>
  );
}
