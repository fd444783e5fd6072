import { Segments } from "@/src/components/synth/Segments";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";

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

  const isSecondSoundNew =
    selectedLabel !== options[0]?.label && sounds.unheardSounds.includes(sounds.selectedSound);
  useAnnouncement(isSecondSoundNew ? `Now playing: ${selectedLabel}` : undefined);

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
