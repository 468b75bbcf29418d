import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayoutStyles } from '../base/layout';

const Reveal = createContext();

/** A scroll view whose content may call `useReveal`. */
export function RevealingScroll({ children, ...props }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const offset = useRef(0);
  const [viewHeight, setViewHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  const reveal = useMemo(() => {
    if (!viewHeight || !contentHeight) return null;
    return (target) =>
      target?.measureLayout(contentRef.current, (left, top, width, height) => {
        offset.current = Math.min(top, Math.max(offset.current, top + height - viewHeight));
        scrollRef.current.scrollTo({ y: offset.current, animated: false });
      });
  }, [viewHeight, contentHeight]);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
      onContentSizeChange={(width, height) => setContentHeight(height)}
    >
      <View ref={contentRef} collapsable={false} style={useLayoutStyles().column}>
        <Reveal value={reveal}>{children}</Reveal>
      </View>
    </ScrollView>
  );
}

/**
 * Scrolls as little as it can to keep `targetRef` in view, when `cause` or a height changes. With no cause it does
 * nothing. A target taller than the view shows its top.
 */
export function useReveal(targetRef, cause) {
  const reveal = useContext(Reveal);
  useEffect(() => {
    if (!cause) return undefined;
    // Android runs a scroll command before the layout queued with it, and would stop at the old content's end.
    const frame = requestAnimationFrame(() => reveal?.(targetRef.current));
    return () => cancelAnimationFrame(frame);
  }, [reveal, targetRef, cause]);
}
