import { useEffect, type ReactElement, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
} from "react-native-reanimated";
import { easeToValue, FADE_DURATION_MS } from "./motion";

type FadeProps = {
  children: ReactNode;
  /** When set, the content has faded out again after this time. */
  lifetimeMs?: number;
  style?: StyleProp<ViewStyle>;
};

export function Fade({ children, lifetimeMs, style }: FadeProps): ReactElement {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeIn = easeToValue(1, FADE_DURATION_MS);
    if (lifetimeMs === undefined) {
      opacity.set(fadeIn);
      return;
    }

    const fadeOut = withDelay(lifetimeMs - 2 * FADE_DURATION_MS, easeToValue(0, FADE_DURATION_MS), ReduceMotion.Never);
    opacity.set(withSequence(ReduceMotion.Never, fadeIn, fadeOut));
  }, [lifetimeMs, opacity]);

  return <Animated.View style={[style, fadeStyle]}>{children}</Animated.View>;
}
