import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { ControlId } from "@/domain/synth/patchParams";
import type { PatchStore } from "@/src/stores/patchStore";

import { Control } from "../../synth/Control";
import { KNOB_DIAMETERS } from "../../synth/controlProps";
import { UnderlineTabs } from "../../synth/UnderlineTabs";
import { Text } from "../../ui/Text";
import { COLORS } from "../../ui/tokens";
import { useFreePlayLayout } from "../useFreePlayLayout";
import { PagePlot } from "./PagePlot";
import type { SectionPage } from "./sectionPages";

const MIN_KNOB_GAP = 10;

type PageProps = { store: PatchStore; page: SectionPage };

function UnusedHint({ store, page }: PageProps) {
  const isInUse = useStore(store, ({ patch }) => page.isInUse?.(patch) ?? true);
  if (isInUse) return null;

  return (
    <View
      className="absolute right-2 top-2 rounded-full bg-darkBackground/90 px-2.5 py-0.5"
      style={styles.hint}
    >
      <Text variant="small" color={COLORS.darkSecondaryText}>
        {page.unusedHint}
      </Text>
    </View>
  );
}

function ControlRow({ store, page }: PageProps) {
  const { contentWidth, knobSizes, knobPadding } = useFreePlayLayout();
  const controls = Object.entries(page.controlLabels) as [ControlId, string][];
  const maxDiameter = contentWidth / controls.length - MIN_KNOB_GAP;
  const size = knobSizes.find((knobSize) => KNOB_DIAMETERS[knobSize] <= maxDiameter) ?? "tiny";

  return (
    <View className="flex-row justify-center" style={{ paddingVertical: knobPadding }}>
      {controls.map(([controlId, label]) => (
        <View key={controlId} className="max-w-[34%] flex-1">
          <Control store={store} controlId={controlId} label={label} size={size} />
        </View>
      ))}
    </View>
  );
}

type PagedPanelProps = { store: PatchStore; pages: readonly SectionPage[] };

type PageTabsProps = PagedPanelProps & { pageIndex: number; onPageChange: (pageIndex: number) => void };

/** A dot marks each optional part that is in use. */
function PageTabs({ store, pages, pageIndex, onPageChange }: PageTabsProps) {
  const usedPages = useStore(
    store,
    useShallow(({ patch }) => pages.filter((page) => page.isInUse?.(patch))),
  );

  return (
    <UnderlineTabs
      pages={pages}
      selectedPage={pages[pageIndex]}
      markedPages={usedPages}
      markHint="In use"
      onChange={(page) => onPageChange(pages.indexOf(page))}
      className="border-b border-darkBackground"
    />
  );
}

/** The plot takes the free height. The panel scrolls only when large text makes it overflow. */
export function PagedPanel({ store, pages }: PagedPanelProps) {
  const { gap, rowControlSize } = useFreePlayLayout();
  const [pageIndex, setPageIndex] = useState(0);
  const page = pages[pageIndex];
  if (!page) throw new RangeError(`pageIndex must be in [0, ${pages.length - 1}], got ${pageIndex}`);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1, gap, paddingBottom: gap }}>
      <View className="grow rounded-card bg-darkPanel">
        {pages.length > 1 && (
          <PageTabs store={store} pages={pages} pageIndex={pageIndex} onPageChange={setPageIndex} />
        )}
        <View className="min-h-12 grow px-3" style={{ paddingVertical: gap }}>
          <PagePlot key={page.plot} store={store} kind={page.plot} />
          <UnusedHint store={store} page={page} />
        </View>
      </View>
      {page.selectorId && <Control store={store} controlId={page.selectorId} size={rowControlSize} />}
      <ControlRow store={store} page={page} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ hint: { pointerEvents: "none" } });
