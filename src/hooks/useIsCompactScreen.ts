import { useWindowDimensions } from "react-native";

export const COMPACT_MAX_HEIGHT = 700;

/** True on short phones, where plots and knobs shrink so that the main action stays in view. */
export function useIsCompactScreen(): boolean {
  return useWindowDimensions().height < COMPACT_MAX_HEIGHT;
}
