import { useMemo, useState } from "react";

import type { ControlId } from "@/domain/synth/patchParams";

import { createControlPages, MAX_CONTROLS_ON_A_PAGE, type ControlPage } from "./controlPages";
import type { TryResult } from "./FeedbackNotice";

export type Paging = {
  pages: ControlPage[];
  currentPage: ControlPage;
  /** The page that holds the control named by the feedback. */
  markedPage?: ControlPage;
  selectPage(page: ControlPage): void;
};

/** Returns undefined for controls that fit one page. A failed try turns to the page of the control that it names. */
export function useControlPages(controlIds: ControlId[], lastTry: TryResult | null): Paging | undefined {
  const { tryNumber = 0, feedback } = lastTry ?? {};
  const [selection, setSelection] = useState<{ page: ControlPage; tryNumber: number } | null>(null);
  const pages = useMemo(
    () => (controlIds.length > MAX_CONTROLS_ON_A_PAGE ? createControlPages(controlIds) : []),
    [controlIds],
  );

  const markedPage = pages.find((page) => feedback && page.controlIds.includes(feedback.controlId));
  const currentPage = selection?.tryNumber === tryNumber ? selection.page : (markedPage ?? pages[0]);
  return (
    currentPage && { pages, currentPage, markedPage, selectPage: (page) => setSelection({ page, tryNumber }) }
  );
}
