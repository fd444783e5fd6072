import type { IconName } from "@/src/components/ui/Icon";

import type { SoundSwitch } from "./useSoundSwitch";

export function isSoundPlaying<Sound>(
  { isPlaying, selectedSound }: SoundSwitch<Sound>,
  sound: Sound,
): boolean {
  return isPlaying && selectedSound === sound;
}

export function getSoundIcon(isPlaying: boolean): IconName {
  return isPlaying ? "volume-high" : "play";
}

export function getSoundStatusText(isPlaying: boolean): string {
  return isPlaying ? "Playing" : "Tap to hear";
}
