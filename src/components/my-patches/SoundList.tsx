import type { ReactElement } from "react";
import { FlatList, View } from "react-native";

import { EmptyState } from "../ui/EmptyState";
import { DRAWINGS } from "../ui/line-art/drawings";
import { CONTENT_COLUMN_CLASSES } from "../ui/ScreenLayout";

/** One phone screen of rows, so that the list opens equally fast whatever its length. */
const INITIAL_ROW_COUNT = 7;

type SoundListProps<Item> = {
  /** The items that match the search. */
  items: Item[];
  renderRow: (item: Item, index: number) => ReactElement;
};

export function SoundList<Item extends { id: string }>({ items, renderRow }: SoundListProps<Item>) {
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => (
        <View className={CONTENT_COLUMN_CLASSES}>{renderRow(item, index)}</View>
      )}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={
        <View className={CONTENT_COLUMN_CLASSES}>
          <EmptyState
            drawing={DRAWINGS.keys}
            title="No sounds match"
            message="Check the spelling, or try fewer words."
          />
        </View>
      }
    />
  );
}
