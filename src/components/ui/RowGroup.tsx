import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

/** A white card of rows, with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View className="rounded-card bg-surface px-4">
      {rows.map((row, rowIndex) => (
        <View key={row.key} className={rowIndex > 0 ? "border-t border-divider" : ""}>
          {row}
        </View>
      ))}
    </View>
  );
}
