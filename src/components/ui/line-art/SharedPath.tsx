import Animated, { useAnimatedProps, type SharedValue } from "react-native-reanimated";
import { Path } from "react-native-svg";

const AnimatedPath = Animated.createAnimatedComponent(Path);

export const EMPTY_PATH = "M0 0";

/** Redraws without a React render when `pathData` changes. It inherits its stroke and fill. */
export function SharedPath({ pathData }: { pathData: SharedValue<string> }) {
  const animatedProps = useAnimatedProps(() => ({ d: pathData.get() }));
  return <AnimatedPath animatedProps={animatedProps} />;
}
