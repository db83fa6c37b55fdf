import { useIsFocused } from "expo-router";
import { createContext, type ReactElement, type ReactNode, use, useEffect } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { create } from "zustand";

import { motion } from "@/theme";

/** The notice that every tab and stack screen shows above its content. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** Shared by all screens, so that none shifts its content when it gains or loses the focus. */
const useBannerLayout = create(() => ({ height: 0 }));

function storeBannerHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
  // A browser reports an empty frame for a screen that it has hidden.
  if (layout.width > 0) {
    useBannerLayout.setState({ height: layout.height });
  }
}

/** Slides in and out. Background screens keep its space, and only the focused one announces it. */
export function ScreenBanner(): ReactElement {
  const banner = use(ScreenBannerContext);
  const isFocused = useIsFocused();
  const targetHeight = useBannerLayout(({ height }) => height);
  const height = useSharedValue(targetHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  useEffect(() => {
    height.set(withTiming(targetHeight, { duration: motion.enterMs }));
  }, [height, targetHeight]);

  return (
    <Animated.View style={[styles.viewport, heightStyle]}>
      {isFocused && (
        <View onLayout={storeBannerHeight} style={styles.banner}>
          {banner}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: "hidden" },
  banner: { position: "absolute", left: 0, right: 0, bottom: 0 },
});
