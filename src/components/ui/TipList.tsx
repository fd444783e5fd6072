import { View } from "react-native";

import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Row } from "./Row";

export type Tip = { icon: IconName; title: string; subtitle: string };

export function TipList({ tips }: { tips: readonly Tip[] }) {
  return (
    <View>
      {tips.map(({ icon, ...text }) => (
        <Row key={icon} leading={<IconCircle icon={icon} />} {...text} />
      ))}
    </View>
  );
}
