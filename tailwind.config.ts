import type { Config } from "tailwindcss";

import { CARD_RADIUS, COLORS, CONTENT_MAX_WIDTH } from "./src/components/ui/tokens";

export default {
  content: ["./src/**/*.tsx", "./dev/*.tsx", "./dev/menu/**/*.tsx"],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's type declaration is not a module.
  presets: [require("nativewind/preset")],
  // The app has one appearance. With the default, "media", NativeWind throws when Expo sets that appearance.
  darkMode: "class",
  // In the preview, these two would add a reset and 50 variables to the style of every element. A phone has neither.
  corePlugins: { preflight: false },
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    colors: { ...COLORS, transparent: "transparent" },
    extend: {
      borderRadius: { card: `${CARD_RADIUS}px` },
      maxWidth: { content: `${CONTENT_MAX_WIDTH}px` },
    },
  },
} satisfies Config;
