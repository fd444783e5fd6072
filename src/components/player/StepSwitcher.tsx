import { useDeferredValue, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DeferredIsHiddenContext, IsHiddenContext } from "@/src/hooks/useIsHidden";

/** Both views need a `key`. A view keeps its state when it moves from `nextStep` to `children`. */
type StepSwitcherProps = { children: ReactElement; nextStep?: ReactElement | null };

/**
 * Shows one step over the next, which is laid out but transparent, so that a tap on Continue mounts nothing. A
 * background render then unmounts the previous step and mounts the following one.
 */
export function StepSwitcher({ children: shownStep, nextStep = null }: StepSwitcherProps) {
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
        style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
      >
        <IsHiddenContext value={isHidden}>
          <DeferredIsHiddenContext value={step.key !== deferredShownStep.key}>{step}</DeferredIsHiddenContext>
        </IsHiddenContext>
      </View>
    );
  }

  return <View className="flex-1">{steps.map(renderStep)}</View>;
}

const styles = StyleSheet.create({ hidden: { opacity: 0, zIndex: -1 } });
