import { useState } from "react";

import { Sheet, type SheetProps } from "../../ui/Sheet";

type SheetContent = Omit<SheetProps, "onClose">;

/** Shows the steps of a flow in one sheet, which stays mounted between them. The caller renders `sheet`. */
export function useSheetFlow() {
  const [content, setContent] = useState<SheetContent | null>(null);
  const closeSheet = () => setContent(null);

  return {
    sheet: content && <Sheet {...content} onClose={closeSheet} />,
    showSheet: (nextContent: SheetContent) => setContent(nextContent),
    closeSheet,
  };
}

export type SheetFlow = ReturnType<typeof useSheetFlow>;
