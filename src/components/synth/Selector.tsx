import { View } from "react-native";
import { useStore } from "zustand";

import type { ChoiceControl } from "@/domain/synth/controlDefinition";
import { getControlValue } from "@/domain/synth/controls";
import { LFO_SHAPES, WAVETABLES, type ControlId } from "@/domain/synth/patchParams";

import { ControlFrame } from "./ControlFrame";
import { ControlLabel } from "./ControlLabel";
import type { ControlProps } from "./controlProps";
import { createLfoCurve, createWavetableCurve, smoothCurve } from "./plots/signalCurves";
import { Segments } from "./Segments";
import { WaveSelector } from "./WaveSelector";
import type { Drawing } from "../ui/line-art/drawing";

type Glyphs = Record<string, Drawing>;

const GLYPH_SMOOTHING_RADIUS = 0.02;

const WAVETABLE_GLYPHS: Glyphs = Object.fromEntries(
  WAVETABLES.map((wavetable) => [
    wavetable,
    [smoothCurve(createWavetableCurve({ wavetable, position: 0 }, 1), GLYPH_SMOOTHING_RADIUS)],
  ]),
);
const LFO_GLYPHS: Glyphs = Object.fromEntries(
  LFO_SHAPES.map((shape) => [shape, [createLfoCurve(shape, shape === "sampleAndHold" ? 5 : 2)]]),
);

const CONTROL_GLYPHS: Partial<Record<ControlId, Glyphs>> = {
  "osc1.wavetable": WAVETABLE_GLYPHS,
  "osc2.wavetable": WAVETABLE_GLYPHS,
  "lfo.shape": LFO_GLYPHS,
};

const WAVE_LAYOUTS = { tiny: "strip", small: "grid", medium: "grid", large: "largeGrid" } as const;

/** At the `tiny` size it is one row without a label. */
export function Selector({ definition, ...props }: ControlProps & { definition: ChoiceControl }) {
  const { store, controlId, size = "medium", label, optionValues, isHighlighted, isDisabled } = props;
  const value = useStore(store, ({ patch }) => String(getControlValue(patch, controlId)));
  const options = definition.options.filter((option) => optionValues?.includes(option.value) ?? true);
  const glyphs = CONTROL_GLYPHS[controlId];

  const groupProps = {
    label: definition.name,
    accessibilityHint: definition.description,
    value,
    isDisabled,
    onChange: (nextValue: string) => store.getState().setControl(controlId, nextValue),
  };

  return (
    <View className="gap-1.5">
      {size !== "tiny" && (
        <View className="px-1">
          <ControlLabel store={store} controlId={controlId} label={label} layout="inline" />
        </View>
      )}
      <ControlFrame isHighlighted={isHighlighted} isDisabled={isDisabled}>
        {glyphs ? (
          <WaveSelector
            options={options.map((option) => ({ ...option, glyph: glyphs[option.value] ?? [] }))}
            layout={WAVE_LAYOUTS[size]}
            {...groupProps}
          />
        ) : (
          <Segments options={options} {...groupProps} />
        )}
      </ControlFrame>
    </View>
  );
}
