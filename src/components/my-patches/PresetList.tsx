import { createSeededRandom, pickItem } from "@/domain/random";
import { useToday } from "@/src/hooks/useTime";
import type { StoredPreset } from "@/src/storage/presetRepository";

import { formatEditDate } from "./formatEditDate";
import { searchItems } from "./searchItems";
import { SoundList } from "./SoundList";
import { SoundRow, type ListRowProps } from "./SoundRow";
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

type PresetRowProps = ListRowProps & {
  preset: StoredPreset;
  onOpenMenu: (preset: StoredPreset) => void;
};

function PresetRow({ preset, preview, isFirst, isLast, onOpenMenu }: PresetRowProps) {
  const today = useToday();

  return (
    <SoundRow
      soundId={preset.id}
      name={preset.name}
      getSound={() => getPresetSound(preset)}
      subtitle={preset.origin === "checkpoint" ? "Checkpoint" : formatEditDate(preset.updatedAt, today)}
      tag={getActTag(preset)}
      palette={getPresetPalette(preset)}
      preview={preview}
      isFirst={isFirst}
      isLast={isLast}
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

type PresetListProps = Pick<PresetRowProps, "preview" | "onOpenMenu"> & {
  presets: StoredPreset[];
  query: string;
};

export function PresetList({ presets, query, ...rowProps }: PresetListProps) {
  const matches = searchItems(presets, query, getSearchText);

  return (
    <SoundList
      items={matches}
      renderRow={(preset, index) => (
        <PresetRow
          preset={preset}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
          {...rowProps}
        />
      )}
    />
  );
}
