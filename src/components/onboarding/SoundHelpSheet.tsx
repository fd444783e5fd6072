import { View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import type { IconName } from "@/src/components/ui/Icon";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { Row } from "@/src/components/ui/Row";
import { Sheet } from "@/src/components/ui/Sheet";

const TIPS: { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: "volume-high",
    title: "Turn up the volume",
    subtitle: "Press the volume button while the tone plays.",
  },
  {
    icon: "headphones",
    title: "Check where the sound goes",
    subtitle: "A Bluetooth speaker or earbuds may be connected.",
  },
  { icon: "phone", title: "End any call", subtitle: "Calls pause Earshape. Silent mode doesn't." },
];

type SoundHelpSheetProps = { onClose: () => void; onContinue: () => void };

export function SoundHelpSheet({ onClose, onContinue }: SoundHelpSheetProps) {
  return (
    <Sheet title="Let's find your sound" onClose={onClose}>
      <View>
        {TIPS.map(({ icon, ...text }) => (
          <Row key={icon} leading={<IconCircle icon={icon} />} {...text} />
        ))}
      </View>
      <Button label="Listen again" onPress={onClose} />
      <Button label="Continue anyway" variant="link" onPress={onContinue} />
    </Sheet>
  );
}
