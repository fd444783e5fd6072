import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabScreenProps,
} from "@react-navigation/bottom-tabs";
import { useNavigationState } from "@react-navigation/native";
import { useState } from "react";

import { SYNTH_SECTIONS, type SynthSection } from "@/domain/synth/controlDefinition";

import { MatrixPanel } from "./MatrixPanel";
import { PagedPanel } from "./PagedPanel";
import { SECTION_PAGES } from "./sectionPages";
import { SECTION_LABELS } from "../../synth/sectionLabels";
import { Segments } from "../../synth/Segments";
import { COLORS } from "../../ui/tokens";

type SectionParamList = Record<SynthSection, undefined>;

const Tab = createBottomTabNavigator<SectionParamList>();

const SCREEN_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: COLORS.darkBackground } };
const TAB_OPTIONS = SYNTH_SECTIONS.map((section) => ({ value: section, label: SECTION_LABELS[section] }));

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  const selectedSection = SYNTH_SECTIONS[state.index] ?? null;

  /** One tap can call it twice, and each navigation renders every navigator. */
  function selectSection(section: SynthSection) {
    if (section !== selectedSection) navigation.navigate(section);
  }

  return (
    <Segments
      label="Synth sections"
      role="tab"
      options={TAB_OPTIONS}
      value={selectedSection}
      onChange={selectSection}
    />
  );
}

/** A hidden tab keeps only its page index, so that its knobs and plot do not render during a drag. */
function SectionScreen({ route }: BottomTabScreenProps<SectionParamList>) {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === route.key);
  const [pageIndex, setPageIndex] = useState(0);

  if (!isSelected) return null;
  if (route.name === "mod") return <MatrixPanel />;
  return <PagedPanel pages={SECTION_PAGES[route.name]} pageIndex={pageIndex} onPageChange={setPageIndex} />;
}

export function SectionNavigator() {
  return (
    <Tab.Navigator backBehavior="none" screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      {SYNTH_SECTIONS.map((section) => (
        <Tab.Screen key={section} name={section} component={SectionScreen} />
      ))}
    </Tab.Navigator>
  );
}
