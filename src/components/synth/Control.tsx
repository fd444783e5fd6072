import { memo } from "react";

import { getControlDefinition } from "@/domain/synth/controls";

import type { ControlProps } from "./controlProps";
import { ControlSwitch } from "./ControlSwitch";
import { Knob } from "./knob/Knob";
import { Selector } from "./Selector";

/** Renders any control of the synth as a knob, a selector or a switch. */
export const Control = memo(function Control(props: ControlProps) {
  const definition = getControlDefinition(props.controlId);
  switch (definition.kind) {
    case "number":
      return <Knob {...props} />;
    case "choice":
      return <Selector definition={definition} {...props} />;
    case "switch":
      return <ControlSwitch {...props} />;
  }
});
