import { useDeferredValue, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "@/src/components/ui/palette";
import { DeferredIsHiddenContext, IsHiddenContext } from "@/src/hooks/useIsHidden";

/** Both views need a `key`. A view keeps its state when it moves from `nextStep` to `children`. */
type StepSwitcherProps = { children: ReactElement; nextStep?: ReactElement | null };

/**
 * Shows one step over the next, which is already drawn, so that a tap on Continue only changes their order. A
 * background render then unmounts the previous step and mounts the following one.
 */
export function StepSwitcher({ children: shownStep, nextStep = null }: StepSwitcherProps) {
  const palette = usePalette();
  const { bottom: bottomInset } = useSafeAreaInsets();
  // The background hides the steps behind, and stops Gesture Handler's touches on Android. It extends over the bottom
  // inset, as `ResultPanel` does.
  const coverStyle = { backgroundColor: palette.base, bottom: -bottomInset, paddingBottom: bottomInset };
  const deferredShownStep = useDeferredValue(shownStep);
  const deferredNextStep = useDeferredValue(nextStep, null);
  const steps = [shownStep];
  if (deferredShownStep.key !== shownStep.key) steps.unshift(deferredShownStep);
  if (deferredNextStep && deferredNextStep.key !== shownStep.key) steps.push(deferredNextStep);

  function renderStep(step: ReactElement) {
    const isHidden = step !== shownStep;
    return (
      <View
        key={step.key}
        // The shown step must be a native view, so that no touch reaches the step behind it.
        collapsable={false}
        aria-hidden={isHidden}
        style={[StyleSheet.absoluteFill, coverStyle, isHidden && styles.hidden]}
      >
        <IsHiddenContext value={isHidden}>
          <DeferredIsHiddenContext value={step.key !== deferredShownStep.key}>{step}</DeferredIsHiddenContext>
        </IsHiddenContext>
      </View>
    );
  }

  // Without a native container, `zIndex` would also reorder the header's views.
  return (
    <View collapsable={false} style={styles.container}>
      {steps.map(renderStep)}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, hidden: { zIndex: -1 } });
