import { useState } from "react";
import { Pressable, type PressableProps } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

export type MultiTouchPressableProps = Omit<PressableProps, "onPress"> & { onPress: () => void };

function createTouchTracker() {
  let hasPressableTouch = false;
  return {
    hasPressableTouch: () => hasPressableTouch,
    startPressableTouch() {
      hasPressableTouch = true;
    },
    endTouch() {
      hasPressableTouch = false;
    },
  };
}

/**
 * Android sends every finger to the view under the first one, so a `Pressable` misses a tap while a key is down.
 * A gesture calls `onPress` for those taps only, so that no tap calls it twice.
 */
export function MultiTouchPressable(props: MultiTouchPressableProps) {
  const { onPress, disabled } = props;
  const [tracker] = useState(createTouchTracker);

  const tapGesture = Gesture.Tap()
    .withTestId(`tap:${props["aria-label"]}`)
    .runOnJS(true)
    .onStart(() => {
      if (!disabled && !tracker.hasPressableTouch()) onPress();
    })
    .onFinalize(() => tracker.endTouch());

  return (
    <GestureDetector gesture={tapGesture}>
      <Pressable {...props} onTouchStart={tracker.startPressableTouch} />
    </GestureDetector>
  );
}
