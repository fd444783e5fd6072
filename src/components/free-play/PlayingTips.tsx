import { TipList, type Tip } from "@/src/components/ui/TipList";

const TIPS: Tip[] = [
  {
    icon: "up-down",
    title: "Drag a knob up or down",
    subtitle: "Slide your finger away to the side for fine control.",
  },
  { icon: "rotate-left", title: "Double-tap a knob", subtitle: "It goes back to its default." },
  { icon: "question", title: "Press and hold a label", subtitle: "It tells you what that control does." },
  {
    icon: "volume-high",
    title: "Play lower on a key to hit harder",
    subtitle: "Add a velocity route on the Mod tab to hear it.",
  },
  {
    icon: "play",
    title: "Free both hands",
    subtitle: "Riff loops a line. Hold keeps your last chord ringing.",
  },
];

export function PlayingTips() {
  return <TipList tips={TIPS} />;
}
