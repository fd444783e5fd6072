import { useDeferredValue, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IsHiddenContext } from "@/src/hooks/useIsHidden";

import { IsStepActiveContext } from "./useIsStepActive";

/** Both views need a `key`. A view keeps its state when it moves from `nextStep` to `children`. */
type StepSwitcherProps = { children: ReactElement; nextStep?: ReactElement | null };

/**
 * Shows one step, over the next one, which is laid out but transparent. So a tap on Continue only swaps two styles and
 * the sound. A background render then unmounts the previous step, mounts the following one and updates `IsHiddenContext`.
 */
export function StepSwitcher({ children: activeStep, nextStep = null }: StepSwitcherProps) {
  const previousStep = useDeferredValue(activeStep);
  const preparedStep = useDeferredValue(nextStep, null);
  const steps = [activeStep];
  if (previousStep.key !== activeStep.key) steps.unshift(previousStep);
  if (preparedStep && preparedStep.key !== activeStep.key) steps.push(preparedStep);

  return (
    <View className="flex-1">
      {steps.map((step) => (
        <View
          key={step.key}
          // The active step must be a native view, so that it takes the touches above the other one.
          collapsable={false}
          aria-hidden={step !== activeStep}
          style={[StyleSheet.absoluteFill, step !== activeStep && styles.inactive]}
        >
          <IsStepActiveContext value={step === activeStep}>
            <IsHiddenContext value={step.key === preparedStep?.key}>{step}</IsHiddenContext>
          </IsStepActiveContext>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ inactive: { opacity: 0, zIndex: -1 } });
