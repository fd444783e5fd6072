import type { ReactNode } from "react";
import { View } from "react-native";

/** Two faint rings around a circle. */
export function Rings({ ringWidth, children }: { ringWidth: number; children: ReactNode }) {
  return (
    <View className="rounded-full bg-white/5" style={{ padding: ringWidth }}>
      <View className="rounded-full bg-white/10" style={{ padding: ringWidth }}>
        {children}
      </View>
    </View>
  );
}
