import { getFactoryPresets, type FactoryCategory, type FactoryPreset } from "@/src/data/factoryPresets";
import type { Sound } from "@/src/stores/free-play/freePlayEditor";

import { searchItems } from "./searchItems";
import { SoundList } from "./SoundList";
import { SoundRow, type ListRowProps } from "./SoundRow";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { COLORS, getActPalette, type Palette } from "../ui/tokens";

const CATEGORIES: Record<FactoryCategory, { title: string; palette: Palette }> = {
  bass: { title: "Basses", palette: getActPalette(3) },
  lead: { title: "Leads", palette: getActPalette(5) },
  pluck: { title: "Plucks", palette: getActPalette(2) },
  keys: { title: "Keys", palette: getActPalette(1) },
  pad: { title: "Pads", palette: getActPalette(6) },
  effects: { title: "Effects", palette: getActPalette(4) },
};

function getSearchText({ name, category, description }: FactoryPreset): string {
  return `${name} ${CATEGORIES[category].title} ${description}`;
}

type FactoryRowProps = ListRowProps & {
  preset: FactoryPreset;
  onOpen: (sound: Sound) => void;
};

function FactoryRow({ preset, preview, isFirst, isLast, onOpen }: FactoryRowProps) {
  return (
    <SoundRow
      soundId={preset.id}
      name={preset.name}
      getSound={() => preset}
      subtitle={preset.description}
      palette={CATEGORIES[preset.category].palette}
      preview={preview}
      isFirst={isFirst}
      isLast={isLast}
      trailing={
        <IconButton
          icon="arrow-right"
          iconSize={15}
          color={COLORS.secondaryText}
          label={`Open ${preset.name} in Free Play`}
          onPress={() => onOpen(preset)}
        />
      }
    />
  );
}

type FactoryListProps = Pick<FactoryRowProps, "preview" | "onOpen"> & { query: string };

export function FactoryList({ query, ...rowProps }: FactoryListProps) {
  const matches = searchItems(getFactoryPresets(), query, getSearchText);

  function renderRow(preset: FactoryPreset, index: number) {
    const isFirst = matches[index - 1]?.category !== preset.category;
    const isLast = matches[index + 1]?.category !== preset.category;
    return (
      <>
        {isFirst && (
          <Text variant="subheading" role="heading" className={index === 0 ? "py-2" : "pb-2 pt-5"}>
            {CATEGORIES[preset.category].title}
          </Text>
        )}
        <FactoryRow preset={preset} isFirst={isFirst} isLast={isLast} {...rowProps} />
      </>
    );
  }

  return <SoundList items={matches} renderRow={renderRow} />;
}
