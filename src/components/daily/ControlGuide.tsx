import type { SynthSection } from "@/domain/synth/controlDefinition";
import { getControlDefinition } from "@/domain/synth/controls";
import type { ControlId } from "@/domain/synth/patchParams";
import type { IconName } from "@/src/components/ui/Icon";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { Row } from "@/src/components/ui/Row";
import { RowGroup } from "@/src/components/ui/RowGroup";

const SECTION_ICONS: Record<SynthSection, IconName> = {
  osc: "wave-square",
  filter: "filter",
  env: "chart-area",
  lfo: "water",
  mod: "shuffle",
  fx: "wand-magic-sparkles",
};

/** Explains each control, for a learner who has not reached its module. */
export function ControlGuide({ controlIds }: { controlIds: ControlId[] }) {
  return (
    <RowGroup>
      {controlIds.map(getControlDefinition).map(({ name, description, section }) => (
        <Row
          key={name}
          title={name}
          subtitle={description}
          leading={<IconCircle icon={SECTION_ICONS[section]} />}
        />
      ))}
    </RowGroup>
  );
}
