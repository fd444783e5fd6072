import { Button } from "@/src/components/ui/Button";
import { Sheet } from "@/src/components/ui/Sheet";
import { TipList, type Tip } from "@/src/components/ui/TipList";

const TIPS: Tip[] = [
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
      <TipList tips={TIPS} />
      <Button label="Listen again" onPress={onClose} />
      <Button label="Continue anyway" variant="link" onPress={onContinue} />
    </Sheet>
  );
}
