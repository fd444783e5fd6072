import { createSeededRandom, pickItem } from "@/domain/random";
import { useToday } from "@/src/hooks/useTime";
import type { StoredPreset } from "@/src/storage/presetRepository";

import { formatEditDate } from "./formatEditDate";
import { searchItems } from "./searchItems";
import { SoundList } from "./SoundList";
import { SoundRow } from "./SoundRow";
import type { Preview } from "./usePreview";
import { getPresetSound } from "../free-play/presets/useOpenFlow";
import { IconButton } from "../ui/IconButton";
import { ACT_PALETTES, COLORS, getActPalette, type Palette } from "../ui/tokens";

/** A checkpoint's patch has its act's colors. Any other preset keeps the colors that its id selects. */
function getPresetPalette({ id, actId }: StoredPreset): Palette {
  return actId === null ? pickItem(ACT_PALETTES, createSeededRandom(id)) : getActPalette(actId);
}

function getActTag({ actId }: StoredPreset): string | undefined {
  return actId === null ? undefined : `Act ${actId}`;
}

function getSearchText(preset: StoredPreset): string {
  return preset.origin === "checkpoint" ? `${preset.name} Checkpoint ${getActTag(preset)}` : preset.name;
}

type PresetListProps = {
  presets: StoredPreset[];
  query: string;
  preview: Preview;
  onOpenMenu: (preset: StoredPreset) => void;
};

export function PresetList({ presets, query, preview, onOpenMenu }: PresetListProps) {
  const today = useToday();
  const matches = searchItems(presets, query, getSearchText);

  function renderRow(preset: StoredPreset, index: number) {
    return (
      <SoundRow
        {...getPresetSound(preset)}
        soundId={preset.id}
        subtitle={preset.origin === "checkpoint" ? "Checkpoint" : formatEditDate(preset.updatedAt, today)}
        tag={getActTag(preset)}
        palette={getPresetPalette(preset)}
        preview={preview}
        isFirst={index === 0}
        isLast={index === matches.length - 1}
        trailing={
          <IconButton
            icon="ellipsis"
            iconSize={17}
            color={COLORS.secondaryText}
            label={`Options for ${preset.name}`}
            onPress={() => onOpenMenu(preset)}
          />
        }
      />
    );
  }

  return <SoundList items={matches} renderRow={renderRow} />;
}
