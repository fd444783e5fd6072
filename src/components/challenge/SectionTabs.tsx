import { View } from "react-native";

import { SECTION_LABELS } from "@/src/components/synth/sectionLabels";
import { Segments } from "@/src/components/synth/Segments";
import { UnderlineTabs } from "@/src/components/synth/UnderlineTabs";

import type { Paging } from "./useControlPages";

/** The synth's sections and, under a section that has several pages, its pages. */
export function SectionTabs({ pages, currentPage, markedPage, selectPage }: Paging) {
  const sections = [...new Set(pages.map(({ section }) => section))];
  const sectionPages = pages.filter(({ section }) => section === currentPage.section);

  function selectSection(section: string) {
    const page = [markedPage, ...pages].find((candidate) => candidate?.section === section);
    if (page) selectPage(page);
  }

  return (
    <View>
      <Segments
        role="tab"
        label="Synth sections"
        options={sections.map((section) => ({
          value: section,
          label: SECTION_LABELS[section],
          hasDot: section === markedPage?.section,
        }))}
        value={currentPage.section}
        onChange={selectSection}
      />
      {sectionPages.length > 1 && (
        <UnderlineTabs
          pages={sectionPages}
          selectedPage={currentPage}
          markedPages={markedPage ? [markedPage] : []}
          markHint="Has the control that is furthest off"
          onChange={selectPage}
          className="border-b border-white/20"
        />
      )}
    </View>
  );
}
