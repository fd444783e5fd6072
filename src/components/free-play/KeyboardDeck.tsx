import { useState, type ComponentProps } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { loadRiff } from "@/src/data/riffs";
import { useFreePlayEditor } from "@/src/hooks/useFreePlayEditor";
import { useIsSequencePlaying, usePlayback, usePlaybackState } from "@/src/hooks/usePlayback";

import { useFreePlayLayout } from "./useFreePlayLayout";
import { Keyboard } from "../synth/keyboard/Keyboard";
import { OCTAVE_SEMITONES } from "../synth/keyboard/keyLayout";
import { Chip } from "../ui/Chip";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { COLORS } from "../ui/tokens";

const OCTAVES = { min: 1, initial: 3, max: 6 };
/** A narrower toolbar drops the riff's icon and the octave's name, which the lowest key also shows. */
const FULL_TOOLBAR_WIDTH = 356;
const PILL_CLASSES = "flex-row items-center rounded-full bg-darkPanel";

function PillButton(props: ComponentProps<typeof IconButton>) {
  return <IconButton iconSize={14} color={COLORS.white} isMultiTouch {...props} />;
}

function RiffButton({ hasIcon }: { hasIcon: boolean }) {
  const editor = useFreePlayEditor();
  const playback = usePlayback();
  const isPlaying = useIsSequencePlaying();
  const icon = isPlaying ? "stop" : "play";

  function toggleRiff() {
    if (isPlaying) playback.stopSequence();
    else playback.playSequence(loadRiff(editor.store.getState().draft));
  }

  return (
    <Chip
      text="Riff"
      role="switch"
      aria-checked={isPlaying}
      icon={hasIcon ? icon : undefined}
      isHighlighted={isPlaying}
      onPress={toggleRiff}
      isMultiTouch
      className="max-w-28 grow !px-0"
    />
  );
}

function HistoryButtons() {
  const { store, undoEdit, redoEdit } = useFreePlayEditor();
  const canUndo = useStore(store, ({ undoStack }) => undoStack.length > 0);
  const canRedo = useStore(store, ({ redoStack }) => redoStack.length > 0);

  return (
    <View className={`ml-auto ${PILL_CLASSES}`}>
      <PillButton icon="rotate-left" label="Undo edit" isDisabled={!canUndo} onPress={undoEdit} />
      <PillButton icon="rotate-right" label="Redo edit" isDisabled={!canRedo} onPress={redoEdit} />
    </View>
  );
}

/** The keyboard and its toolbar, which stay on screen on every tab. */
export function KeyboardDeck() {
  const { gap, keyboardHeight, contentWidth } = useFreePlayLayout();
  const playback = usePlayback();
  const isSilenced = usePlaybackState(({ status }) => status === "interrupted" || status === "failed");
  const [octave, setOctave] = useState(OCTAVES.initial);
  const [isHoldOn, setIsHoldOn] = useState(false);
  const isFullToolbar = contentWidth >= FULL_TOOLBAR_WIDTH;

  return (
    <View style={{ gap }}>
      <View className="flex-row gap-1.5">
        <RiffButton hasIcon={isFullToolbar} />
        <Chip
          text="Hold"
          role="switch"
          aria-checked={isHoldOn}
          isHighlighted={isHoldOn}
          onPress={() => setIsHoldOn(!isHoldOn)}
          isMultiTouch
          className="max-w-28 grow !px-0"
        />
        <HistoryButtons />
        <View className={PILL_CLASSES}>
          <PillButton
            icon="minus"
            label="Octave down"
            isDisabled={octave === OCTAVES.min}
            onPress={() => setOctave(octave - 1)}
          />
          {isFullToolbar && (
            <Text variant="smallBold" color={COLORS.white} isTabular>
              C{octave}
            </Text>
          )}
          <PillButton
            icon="plus"
            label="Octave up"
            isDisabled={octave === OCTAVES.max}
            onPress={() => setOctave(octave + 1)}
          />
        </View>
      </View>
      <Keyboard
        lowestNote={(octave + 1) * OCTAVE_SEMITONES}
        height={keyboardHeight}
        isHoldOn={isHoldOn && !isSilenced}
        onNoteStart={playback.startNote}
        onNoteStop={playback.stopNote}
      />
    </View>
  );
}
