import { Segments } from "@/src/components/synth/Segments";

import { getSoundIcon, isSoundPlaying } from "./soundStatus";
import type { SoundSwitch } from "./useSoundSwitch";

type SoundSegmentsProps<Sound> = {
  sounds: SoundSwitch<Sound>;
  /** Each sound under its label, from left to right. */
  labeledSounds: Record<string, Sound>;
  isDisabled?: boolean;
};

export function SoundSegments<Sound>({ sounds, labeledSounds, isDisabled }: SoundSegmentsProps<Sound>) {
  const entries = Object.entries(labeledSounds);
  const options = entries.map(([label, sound]) => ({
    value: label,
    label,
    icon: getSoundIcon(isSoundPlaying(sounds, sound)),
  }));
  const selectedLabel = entries.find(([, sound]) => sound === sounds.selectedSound)?.[0] ?? null;

  function selectLabel(label: string) {
    const sound = labeledSounds[label];
    if (sound !== undefined) sounds.selectSound(sound);
  }

  return (
    <Segments
      label="Sound to play"
      options={options}
      value={selectedLabel}
      onChange={selectLabel}
      isDisabled={isDisabled}
    />
  );
}
