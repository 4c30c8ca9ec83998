// A virtualized list that is `width` wide and scrolls both ways, with its header, footer and Pinned cells in view.
import { createContext, useContext, useMemo } from 'react';
import { Animated, FlatList, StyleSheet, useAnimatedValue, View } from 'react-native';

const Shifts = createContext();

// Moved against the sideways scroll on the UI thread, so that it never lags behind.
export function Pinned({ side, style, ...rest }) {
  const translateX = useContext(Shifts)[side];
  return <Animated.View style={[styles.pinned, { transform: [{ translateX }] }, style]} {...rest} />;
}

export default function TwoWayList({ width, visibleWidth, header, footer, ...list }) {
  const scrolled = useAnimatedValue(0);
  const shifts = useMemo(
    () => ({ left: scrolled, right: Animated.add(scrolled, visibleWidth - width) }),
    [scrolled, visibleWidth, width],
  );
  const follow = useMemo(
    () => Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], { useNativeDriver: true }),
    [scrolled],
  );
  return (
    <Shifts value={shifts}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={1}
        onScroll={follow}
        style={styles.snug}
      >
        <View style={{ width }}>
          {header}
          <FlatList nestedScrollEnabled style={styles.snug} {...list} />
          {footer}
        </View>
      </Animated.ScrollView>
    </Shifts>
  );
}

const styles = StyleSheet.create({
  snug: { flexGrow: 0 },
  pinned: { zIndex: 1 },
});
