import {
  createContext,
  type RefObject,
  use,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

import { spacing } from '@/core/theme';

/** Keeps the focused field of one scroll view inside its visible part. */
class FocusFollower {
  #field: View | null = null;
  #offset = 0;
  #height = 0;

  constructor(private readonly scrollView: RefObject<ScrollView | null>) {}

  /** Follows a field until the returned function is called. */
  follow(field: View | null) {
    this.#field = field;
    this.reveal();
    return () => {
      if (this.#field === field) this.#field = null;
    };
  }

  scrolled(offset: number) {
    this.#offset = offset;
  }

  resized(height: number) {
    this.#height = height;
    this.reveal();
  }

  reveal() {
    const scrollView = this.scrollView.current;
    if (!scrollView || !this.#field || this.#height === 0) return;
    const content = (scrollView as WithContent).getInnerViewRef();
    this.#field.measureLayout(content, (_left, top, _width, height) => {
      // Where both edges cannot show, the input matters more than its label.
      const y = Math.max(
        Math.min(this.#offset, top),
        top + height + spacing.sm - this.#height,
      );
      if (y !== this.#offset) scrollView.scrollTo({ y });
    });
  }
}

// React Native's type declarations leave this method out.
type WithContent = ScrollView & { getInnerViewRef(): View };

const FollowerContext = createContext<FocusFollower | null>(null);

/**
 * A scroll view for fields. The keyboard makes it shorter, and iOS would then
 * leave the focused field hidden below its edge.
 */
export function FormScrollView({ children, ...props }: ScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const [follower] = useState(() => new FocusFollower(scrollView));
  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        follower.scrolled(nativeEvent.contentOffset.y)
      }
      onLayout={({ nativeEvent }) =>
        follower.resized(nativeEvent.layout.height)
      }
      {...props}
    >
      <FollowerContext value={follower}>{children}</FollowerContext>
    </ScrollView>
  );
}

/** Keeps a field in view while it has the focus; returns its `onLayout`. */
export function useKeepInView(
  field: RefObject<View | null>,
  isFocused: boolean,
) {
  const follower = use(FollowerContext);
  useEffect(
    () => (isFocused ? follower?.follow(field.current) : undefined),
    [field, follower, isFocused],
  );
  return () => isFocused && follower?.reveal();
}
