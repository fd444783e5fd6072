export type Palette = { base: string; tint: string; shade: string };

export const BRAND_PALETTE: Palette = { base: "#4650CC", tint: "#E0E3FB", shade: "#23286F" };

/** In act order. */
export const ACT_PALETTES: readonly Palette[] = [
  BRAND_PALETTE,
  { base: "#B23E12", tint: "#FCE5D8", shade: "#5E1F07" },
  { base: "#067066", tint: "#D3F1EC", shade: "#033B36" },
  { base: "#AE2573", tint: "#FADFEE", shade: "#5C0F3C" },
  { base: "#855C00", tint: "#F9EDC6", shade: "#453000" },
  { base: "#0A64AD", tint: "#D9ECFC", shade: "#05355E" },
  { base: "#7438BF", tint: "#EBDFFB", shade: "#3B1768" },
];

export function getActPalette(actId: number): Palette {
  const palette = ACT_PALETTES[actId - 1];
  if (!palette) throw new RangeError(`actId must be in [1, ${ACT_PALETTES.length}], got ${actId}`);
  return palette;
}

/** Each key is also a Tailwind color: `bg-surface`, `border-divider`, `bg-darkPanel`. */
export const COLORS = {
  brand: BRAND_PALETTE.base,
  background: "#F4F4F7",
  surface: "#FFFFFF",
  divider: "#E6E6EC",
  text: "#171923",
  secondaryText: "#5C6070",
  /** For icons and outlines only. Its contrast is too low for text. */
  muted: "#8B8FA0",
  white: "#FFFFFF",
  /** The track of a bar or a knob on a colored background. */
  translucentWhite: "#FFFFFF40",
  /** Marks live signal: traces, knob arcs and held keys. */
  accent: "#FFD45C",
  /** Marks the range that modulation covers on a knob or a plot. */
  modulation: "#7DE3F4",
  success: "#13753F",
  error: "#C62839",
  heart: "#E03A4E",
  streak: "#EE7410",
  darkBackground: "#171923",
  darkPanel: "#252838",
  darkSecondaryText: "#B4B8CC",
} as const;

/** Gives Free Play the same three roles that an act's colors have in a lesson. */
export const DARK_PALETTE: Palette = {
  base: COLORS.darkBackground,
  tint: COLORS.darkSecondaryText,
  shade: COLORS.darkPanel,
};

export const XP_GRADIENT = [BRAND_PALETTE.base, getActPalette(4).base] as const;

/** Each weight is its own family, because Android ignores `fontWeight` for a font loaded at run time. */
export const FONTS = {
  heading: "BricolageGrotesque_700Bold",
  medium: "Figtree_500Medium",
  bold: "Figtree_700Bold",
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.heading, fontSize: 38, lineHeight: 44, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.heading, fontSize: 30, lineHeight: 35, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.heading, fontSize: 22, lineHeight: 27, letterSpacing: -0.2 },
  subheading: { fontFamily: FONTS.heading, fontSize: 18, lineHeight: 22, letterSpacing: -0.2 },
  large: { fontFamily: FONTS.medium, fontSize: 18, lineHeight: 25 },
  largeBold: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  smallBold: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
} as const;

export const MAX_FONT_SCALE = 1.5;
export const CARD_RADIUS = 20;
export const CONTENT_MAX_WIDTH = 600;
export const SCREEN_PADDING = 16;
export const MOTION_MS = { fast: 150, normal: 220, slow: 300 } as const;
