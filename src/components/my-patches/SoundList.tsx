import type { ReactElement } from "react";
import { FlatList } from "react-native";

import { EmptyState } from "../ui/EmptyState";
import { DRAWINGS } from "../ui/line-art/drawings";
import { CONTENT_COLUMN_CLASSES } from "../ui/ScreenLayout";

/** One phone screen of rows, so that the list opens equally fast whatever its length. */
const INITIAL_ROW_COUNT = 7;
/** A touch waits for the batch that is being rendered. */
const BATCH_ROW_COUNT = 4;

type SoundListProps<Item> = {
  /** The items that match the search. */
  items: Item[];
  renderRow: (item: Item, index: number) => ReactElement;
};

export function SoundList<Item extends { id: string }>({ items, renderRow }: SoundListProps<Item>) {
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => renderRow(item, index)}
      contentContainerClassName={CONTENT_COLUMN_CLASSES}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={
        <EmptyState
          drawing={DRAWINGS.keys}
          title="No sounds match"
          message="Check the spelling, or try fewer words."
        />
      }
    />
  );
}
