import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react";

import { calculateListeningSeconds, calculateSwitchDelaySeconds } from "@/domain/lesson/listening";
import type { PatchParams } from "@/domain/synth/patchParams";
import { useIsHidden } from "@/src/hooks/useIsHidden";
import { useIsSequencePlaying, usePlayback, usePlaybackState } from "@/src/hooks/usePlayback";

import type { StepPlayback } from "./useStepPlayback";

type SoundSwitchOptions<Sound> = {
  /** Plays first. */
  initialSound: Sound;
  /** Autoplay goes through these once, in order, until the learner selects a sound. */
  unheardSounds: readonly Sound[];
  getPatch(sound: Sound): PatchParams;
  /** When it is set, autoplay gives each sound this long instead of waiting for the narration to end. */
  autoplaySeconds?: number;
};

export type SoundSwitch<Sound> = {
  selectedSound: Sound;
  unheardSounds: readonly Sound[];
  /** False while the sequence is paused, interrupted or replaced by the keyboard. */
  isPlaying: boolean;
  selectSound(sound: Sound): void;
};

/** Plays one of a step's sounds at a time, and tracks which of them have really been played. */
export function useSoundSwitch<Sound>(
  { sequence, playSound }: StepPlayback,
  options: SoundSwitchOptions<Sound>,
): SoundSwitch<Sound> {
  const { autoplaySeconds } = options;
  const { switchPatch, getPositionSeconds } = usePlayback();
  const isHidden = useIsHidden();
  const isPlaying = useIsSequencePlaying();
  const isAudible = usePlaybackState(
    (state) => !isHidden && state.status === "running" && state.sequence !== null,
  );
  const isNarrating = usePlaybackState(({ cue }) => cue !== null);
  const [selectedSound, setSelectedSound] = useState(options.initialSound);
  const [unheardSounds, setUnheardSounds] = useState(options.unheardSounds);
  const [isAutoplayOn, setIsAutoplayOn] = useState(true);

  const isSelectedHeard = !unheardSounds.includes(selectedSound);
  const isAutoplayDue = isAutoplayOn && isSelectedHeard && (!isNarrating || autoplaySeconds !== undefined);
  const autoplaySound = isAutoplayDue ? unheardSounds[0] : undefined;

  const applySound = useEffectEvent((sound: Sound) => switchPatch(options.getPatch(sound)));
  useLayoutEffect(() => {
    if (!isHidden) applySound(selectedSound);
  }, [isHidden, selectedSound]);

  useEffect(() => {
    if (!isAudible || isSelectedHeard) return;
    const markHeard = () => setUnheardSounds((sounds) => sounds.filter((sound) => sound !== selectedSound));
    const timer = setTimeout(markHeard, 1000 * calculateListeningSeconds(sequence, getPositionSeconds()));
    return () => clearTimeout(timer);
  }, [isAudible, isSelectedHeard, selectedSound, sequence, getPositionSeconds]);

  useEffect(() => {
    if (!isAudible || autoplaySound === undefined) return;
    const delaySeconds = calculateSwitchDelaySeconds(sequence, getPositionSeconds(), autoplaySeconds);
    const timer = setTimeout(() => setSelectedSound(autoplaySound), 1000 * delaySeconds);
    return () => clearTimeout(timer);
  }, [isAudible, autoplaySound, autoplaySeconds, sequence, getPositionSeconds]);

  function selectSound(sound: Sound) {
    setIsAutoplayOn(false);
    setSelectedSound(sound);
    playSound();
  }

  return { selectedSound, unheardSounds, isPlaying, selectSound };
}
