import { createContext, use } from "react";

import { BRAND_PALETTE, type Palette } from "./tokens";

/** `Screen` provides it, so buttons, panels and knobs take the colors of the act that they appear in. */
export const PaletteContext = createContext(BRAND_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}
