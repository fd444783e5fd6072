import { useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { Chip } from "@/src/components/ui/Chip";
import { Sheet } from "@/src/components/ui/Sheet";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";

import type { DevControls } from "../devControls";
import { createMenuSections, type MenuItem } from "./menuSections";

/** In a browser, Ctrl+M opens the menu. On a phone it is an item of Expo's developer menu. */
function addOpenListener(openMenu: () => void) {
  if (Platform.OS !== "web") {
    void import("expo-dev-client").then(({ registerDevMenuItems }) =>
      registerDevMenuItems([{ name: "Earshape stand-ins", callback: openMenu, shouldCollapse: true }]),
    );
    return undefined;
  }

  const handleKeyDown = (event: KeyboardEvent) => {
    if (event.ctrlKey && event.key === "m") openMenu();
  };
  document.addEventListener("keydown", handleKeyDown);
  return () => document.removeEventListener("keydown", handleKeyDown);
}

export function DevMenu({ controls }: { controls: DevControls }) {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => addOpenListener(() => setIsOpen(true)), []);

  function selectItem(item: MenuItem) {
    setIsOpen(false);
    item.onSelect();
  }

  if (!isOpen) return null;
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <Sheet title="Dev menu" onClose={() => setIsOpen(false)}>
        {createMenuSections(controls).map(({ title, items }) => (
          <View key={title} className="gap-2 pb-2">
            <Text variant="overline" color={COLORS.secondaryText}>
              {title}
            </Text>
            <View className="flex-row flex-wrap gap-2">
              {items.map((item) => (
                <Chip
                  key={item.text}
                  text={item.text}
                  isHighlighted={item.isCurrent}
                  onPress={() => selectItem(item)}
                />
              ))}
            </View>
          </View>
        ))}
      </Sheet>
    </SafeAreaProvider>
  );
}
