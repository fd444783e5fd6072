import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabScreenProps,
} from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { createContext, use, useState } from "react";

import { SYNTH_SECTIONS, type SynthSection } from "@/domain/synth/controlDefinition";
import { useFreePlayEditor } from "@/src/hooks/useFreePlayEditor";
import { useIdleCount } from "@/src/hooks/useIdleCount";
import { usePlaybackState } from "@/src/hooks/usePlayback";
import { useRelayedStore } from "@/src/hooks/useRelayedStore";

import { MatrixPanel } from "./MatrixPanel";
import { PagedPanel } from "./PagedPanel";
import { SECTION_PAGES } from "./sectionPages";
import { SECTION_LABELS } from "../../synth/sectionLabels";
import { Segments } from "../../synth/Segments";
import { COLORS } from "../../ui/tokens";

type SectionParamList = Record<SynthSection, undefined>;

const Tab = createBottomTabNavigator<SectionParamList>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // `SectionScreen` delays its own content, because `navigation.preload` renders every navigator.
  lazy: false,
  sceneStyle: { backgroundColor: COLORS.darkBackground },
};
const TAB_OPTIONS = SYNTH_SECTIONS.map((section) => ({ value: section, label: SECTION_LABELS[section] }));

/** The sections up to this index are mounted before their first visit. */
const PreloadIndexContext = createContext(0);

function SectionTabBar({ state, navigation }: BottomTabBarProps) {
  /** Each navigation renders every navigator. */
  function selectSection(section: SynthSection) {
    if (section !== SYNTH_SECTIONS[navigation.getState().index]) navigation.navigate(section);
  }

  return (
    <Segments
      label="Synth sections"
      role="tab"
      options={TAB_OPTIONS}
      value={SYNTH_SECTIONS[state.index] ?? null}
      onChange={selectSection}
    />
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <SectionTabBar {...props} />;
}

/** A hidden section stays mounted but is not notified of edits, so that its knobs and plot do no work during a drag. */
function SectionScreen({ route: { name: section } }: BottomTabScreenProps<SectionParamList>) {
  const isFocused = useIsFocused();
  const isPreloaded = SYNTH_SECTIONS.indexOf(section) <= use(PreloadIndexContext);
  const store = useRelayedStore(useFreePlayEditor().patchStore, isFocused ? "immediate" : "paused");
  const [isVisited, setIsVisited] = useState(isFocused);
  if (isFocused && !isVisited) setIsVisited(true);

  if (!isVisited && !isPreloaded) return null;
  if (section === "mod") return <MatrixPanel store={store} />;
  return <PagedPanel store={store} pages={SECTION_PAGES[section]} />;
}

export function SectionNavigator() {
  const isFocused = useIsFocused();
  const isOutputOn = usePlaybackState(({ status }) => status === "starting" || status === "running");
  // Mounting a section would delay a key. After the first note, each one mounts on its first visit.
  const preloadIndex = useIdleCount(SYNTH_SECTIONS.length - 1, !isFocused || isOutputOn);

  return (
    <PreloadIndexContext value={preloadIndex}>
      <Tab.Navigator backBehavior="none" screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
        {SYNTH_SECTIONS.map((section) => (
          <Tab.Screen key={section} name={section} component={SectionScreen} />
        ))}
      </Tab.Navigator>
    </PreloadIndexContext>
  );
}
