import { THUMBNAIL_DRAWING_SIZE, ThumbnailFrame } from "@/src/components/synth/plots/PatchThumbnail";
import type { Drawing } from "@/src/components/ui/line-art/drawing";
import { getModuleDrawing } from "@/src/components/ui/line-art/drawings";
import { LineArt } from "@/src/components/ui/line-art/LineArt";
import { COLORS, getActPalette, type Palette } from "@/src/components/ui/tokens";
import { getModule } from "@/src/data/course/course";

const LOCKED_COLORS = { base: COLORS.muted, tint: COLORS.background };

export function getModulePalette(moduleId: number): Palette {
  return getActPalette(getModule(moduleId).actId);
}

type ModuleThumbnailProps = { moduleId: number; drawing?: Drawing; isLocked?: boolean };

export function ModuleThumbnail({
  moduleId,
  drawing = getModuleDrawing(moduleId),
  isLocked = false,
}: ModuleThumbnailProps) {
  const { base, tint } = isLocked ? LOCKED_COLORS : getModulePalette(moduleId);
  return (
    <ThumbnailFrame color={tint}>
      <LineArt drawing={drawing} strokeWidth={1.8} color={base} {...THUMBNAIL_DRAWING_SIZE} />
    </ThumbnailFrame>
  );
}
