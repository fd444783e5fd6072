import { SYNTH_SECTIONS, type SynthSection } from "@/domain/synth/controlDefinition";
import { CONTROL_IDS, getControlDefinition } from "@/domain/synth/controls";
import type { ControlId } from "@/domain/synth/patchParams";
import { isRouteId, ROUTES, SOURCE_LABELS } from "@/domain/synth/routes";
import { SECTION_PAGES } from "@/src/components/free-play/sections/sectionPages";
import { SECTION_LABELS } from "@/src/components/synth/sectionLabels";

export const MAX_CONTROLS_ON_A_PAGE = 6;

export type ControlPage = { section: SynthSection; title: string; controlIds: ControlId[] };

/** A control is on the page where Free Play has it, so that the learner finds it there again. */
function getPageTitle(controlId: ControlId): string {
  if (isRouteId(controlId)) return `From ${SOURCE_LABELS[ROUTES[controlId].source]}`;

  const page = Object.values(SECTION_PAGES)
    .flat()
    .find(({ selectorId, controlLabels }) => controlId === selectorId || controlId in controlLabels);
  if (!page) throw new Error(`SECTION_PAGES has no page with control "${controlId}"`);
  return page.title;
}

function splitSection(section: SynthSection, controlIds: ControlId[]): ControlPage[] {
  const getTitle = controlIds.length > MAX_CONTROLS_ON_A_PAGE ? getPageTitle : () => SECTION_LABELS[section];

  return [...new Set(controlIds.map(getTitle))].map((title) => ({
    section,
    title,
    controlIds: controlIds.filter((controlId) => getTitle(controlId) === title),
  }));
}

/** Groups controls by synth section, in the parameter table's order. A large section has several pages. */
export function createControlPages(controlIds: readonly ControlId[]): ControlPage[] {
  const orderedIds = CONTROL_IDS.filter((controlId) => controlIds.includes(controlId));
  return SYNTH_SECTIONS.flatMap((section) =>
    splitSection(
      section,
      orderedIds.filter((controlId) => getControlDefinition(controlId).section === section),
    ),
  );
}
