import FontAwesome6 from "@expo/vector-icons/FontAwesome6";
import { BricolageGrotesque_700Bold } from "@expo-google-fonts/bricolage-grotesque/700Bold";
import { Figtree_500Medium } from "@expo-google-fonts/figtree/500Medium";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";

import { FONTS } from "./tokens";

export const FONT_ASSETS = {
  [FONTS.heading]: BricolageGrotesque_700Bold,
  [FONTS.medium]: Figtree_500Medium,
  [FONTS.bold]: Figtree_700Bold,
  // `FontAwesome6.font` has eight fonts, and `Icon` draws only with these two.
  ...FontAwesome6.StyledIconSet("solid").font,
  ...FontAwesome6.StyledIconSet("brand").font,
};
