import { useState } from "react";
import { View } from "react-native";

import {
  MATRIX_DESTINATIONS,
  MATRIX_SOURCES,
  type MatrixSource,
  type RouteId,
} from "@/domain/synth/patchParams";
import { DESTINATIONS, getRouteId, ROUTES, SOURCE_LABELS } from "@/domain/synth/routes";

import { capitalizeText } from "../../synth/plots/MatrixDiagram";
import { Segments } from "../../synth/Segments";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { BRAND_PALETTE, COLORS } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";

const SOURCE_OPTIONS = MATRIX_SOURCES.map((source) => ({ value: source, label: SOURCE_LABELS[source] }));

const SOURCE_QUESTIONS: Record<MatrixSource, string> = {
  lfo: "What should the LFO keep moving?",
  env2: "What should the filter envelope sweep?",
  velocity: "What should playing harder change?",
};

type AddRouteSheetProps = {
  usedRouteIds: readonly RouteId[];
  onAdd: (routeId: RouteId) => void;
  onClose: () => void;
};

export function AddRouteSheet({ usedRouteIds, onAdd, onClose }: AddRouteSheetProps) {
  const [source, setSource] = useState<MatrixSource>("lfo");

  return (
    <Sheet title="Add a route" onClose={onClose}>
      <Segments label="Source" options={SOURCE_OPTIONS} value={source} onChange={setSource} isLight />
      <Text color={COLORS.secondaryText} className="text-center">
        {SOURCE_QUESTIONS[source]}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {MATRIX_DESTINATIONS.map((dest) => {
          const routeId = getRouteId({ source, dest });
          const isUsed = usedRouteIds.includes(routeId);
          return (
            <Touchable
              key={dest}
              label={ROUTES[routeId].name}
              disabled={isUsed}
              onPress={() => onAdd(routeId)}
              className="min-h-12 grow basis-[30%] items-center justify-center rounded-2xl px-1"
              style={{ backgroundColor: isUsed ? COLORS.background : BRAND_PALETTE.tint }}
            >
              <Text
                variant="smallBold"
                color={isUsed ? COLORS.muted : BRAND_PALETTE.shade}
                className="text-center"
              >
                {capitalizeText(DESTINATIONS[dest].label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
