import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { columnStyle } from './layout';

/**
 * Scrolls as little as it can to keep `targetRef` in view, when `cause` changes or the pad resizes it.
 * A target taller than the view shows its top.
 */
export function RevealingScroll({ targetRef, cause, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const offset = useRef(0);
  const [viewHeight, setViewHeight] = useState(0);

  useEffect(() => {
    if (!viewHeight) return;
    targetRef?.current?.measureLayout(contentRef.current, (left, top, width, height) => {
      const y = Math.min(top, Math.max(offset.current, top + height - viewHeight));
      scrollRef.current?.scrollTo({ y, animated: false });
    });
  }, [targetRef, cause, viewHeight]);

  return (
    <ScrollView
      ref={scrollRef}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} style={columnStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
