import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { removeRoute } from "@/domain/synth/modulation";
import { MAX_MATRIX_SLOTS, type RouteId } from "@/domain/synth/patchParams";
import { DESTINATIONS, getRouteId, ROUTES } from "@/domain/synth/routes";
import { useFreePlayEditor } from "@/src/hooks/useFreePlayEditor";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";
import type { PatchStore } from "@/src/stores/patchStore";

import { Knob } from "../../synth/knob/Knob";
import { StorePlotArea } from "../../synth/plots/Plot";
import { Chip } from "../../ui/Chip";
import { IconButton } from "../../ui/IconButton";
import { DRAWINGS } from "../../ui/line-art/drawings";
import { LineArt } from "../../ui/line-art/LineArt";
import { Text } from "../../ui/Text";
import { COLORS } from "../../ui/tokens";
import { useFreePlayLayout } from "../useFreePlayLayout";
import { AddRouteSheet } from "./AddRouteSheet";

const MIN_DIAGRAM_ROW_COUNT = 4;
const MIN_DIAGRAM_ROW_HEIGHT = 13;
/** From this width on, routes are listed in two columns. */
const TWO_COLUMN_WIDTH = 600;

/** A new route is audible at once. For a vibrato, that is half a semitone. */
function getInitialAmount(routeId: RouteId): number {
  const { source, dest } = ROUTES[routeId];
  const { depth, depthUnit } = DESTINATIONS[dest];
  return source === "lfo" && depthUnit === "semitones" ? 0.5 / depth : 0.5;
}

function getSummary(routeCount: number): string {
  if (routeCount === MAX_MATRIX_SLOTS)
    return `All ${MAX_MATRIX_SLOTS} routes are in use. Remove one to add another.`;
  return `${routeCount} of ${MAX_MATRIX_SLOTS} routes`;
}

function NoRoutes() {
  const isCompactScreen = useIsCompactScreen();

  return (
    <View className="grow items-center justify-center gap-1 py-2">
      {!isCompactScreen && (
        <View className="mb-2 w-1/2 max-w-64">
          <LineArt
            drawing={DRAWINGS.matrix}
            width={170}
            height={72}
            color={COLORS.accent}
            faintColor={COLORS.white}
          />
        </View>
      )}
      <Text variant="heading" role="heading" color={COLORS.white}>
        No routes yet
      </Text>
      <Text color={COLORS.darkSecondaryText} className="max-w-72 text-center">
        A route turns a knob for you while you play. Try LFO to pitch.
      </Text>
    </View>
  );
}

export function MatrixPanel({ store }: { store: PatchStore }) {
  const { gap, contentWidth, rowControlSize } = useFreePlayLayout();
  const { replacePatch } = useFreePlayEditor();
  const [isAddingRoute, setIsAddingRoute] = useState(false);
  const routeIds = useStore(
    store,
    useShallow(({ patch }) => patch.mod.map(getRouteId)),
  );
  const diagramHeight = MIN_DIAGRAM_ROW_HEIGHT * Math.max(MIN_DIAGRAM_ROW_COUNT, routeIds.length);
  const rowWidth = contentWidth >= TWO_COLUMN_WIDTH ? Math.floor((contentWidth - gap) / 2) : contentWidth;

  function addRoute(routeId: RouteId) {
    store.getState().setControl(routeId, getInitialAmount(routeId));
    setIsAddingRoute(false);
  }

  return (
    <View className="flex-1" style={{ paddingBottom: gap }}>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        contentContainerStyle={{ flexGrow: 1, gap }}
      >
        <View className="grow rounded-card bg-darkPanel px-3 py-2" style={{ minHeight: diagramHeight + 16 }}>
          {routeIds.length === 0 ? <NoRoutes /> : <StorePlotArea store={store} kind="matrix" />}
        </View>
        <View className="flex-row items-center gap-3 pl-1">
          <Text variant="small" color={COLORS.darkSecondaryText} className="flex-1">
            {getSummary(routeIds.length)}
          </Text>
          {routeIds.length < MAX_MATRIX_SLOTS && (
            <Chip
              text="Add route"
              icon="plus"
              isHighlighted={routeIds.length === 0}
              onPress={() => setIsAddingRoute(true)}
            />
          )}
        </View>
        {routeIds.length > 0 && (
          <View className="flex-row flex-wrap" style={{ columnGap: gap, rowGap: 6 }}>
            {/* The newest route comes first, so that it is in view after it is added. */}
            {[...routeIds].reverse().map((routeId) => (
              <View
                key={routeId}
                className="flex-row items-center rounded-2xl bg-darkPanel py-1 pl-2"
                style={{ width: rowWidth }}
              >
                <Knob store={store} controlId={routeId} size={rowControlSize} isLabelBeside />
                <IconButton
                  icon="xmark"
                  iconSize={16}
                  color={COLORS.darkSecondaryText}
                  label={`Remove ${ROUTES[routeId].name}`}
                  onPress={() => replacePatch(removeRoute(store.getState().patch, routeId))}
                />
              </View>
            ))}
          </View>
        )}
      </ScrollView>
      {isAddingRoute && (
        <AddRouteSheet usedRouteIds={routeIds} onAdd={addRoute} onClose={() => setIsAddingRoute(false)} />
      )}
    </View>
  );
}
