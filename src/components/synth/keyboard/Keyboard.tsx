import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { useIsScreenVisible } from "@/src/hooks/useIsScreenVisible";
import { useLayoutSize } from "@/src/hooks/useLayoutSize";

import { createKeyboardGesture } from "./keyboardGesture";
import { layOutKeys } from "./keyLayout";
import { NoteTracker, type NoteListeners } from "./NoteTracker";
import { PianoKey } from "./PianoKey";

const FULL_HEIGHT = 132;
const COMPACT_HEIGHT = 84;

/** A screen reader cannot hold a key, so it plays a note of this length. Real touch ids are not negative. */
const SCREEN_READER_NOTE = { touchId: -1, velocity: 0.8, durationMs: 900 };

type KeyboardProps = NoteListeners & {
  /** The MIDI note number of a C. */
  lowestNote: number;
  isCompact?: boolean;
  /** Overrides the height that `isCompact` selects. */
  height?: number;
  /** Keeps a chord sounding after its keys are released, until the next chord begins. */
  isHoldOn?: boolean;
};

/** A multi-touch keyboard. It stops its notes when it unmounts, and when its screen is no longer visible. */
export function Keyboard({
  lowestNote,
  isCompact = false,
  height = isCompact ? COMPACT_HEIGHT : FULL_HEIGHT,
  isHoldOn = false,
  onNoteStart,
  onNoteStop,
}: KeyboardProps) {
  const isVisible = useIsScreenVisible();
  const [size, updateSize] = useLayoutSize();
  const [soundingNotes, setSoundingNotes] = useState<readonly number[]>([]);
  const [tracker] = useState(() => new NoteTracker({ onNoteStart, onNoteStop }, setSoundingNotes));
  const releaseTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useLayoutEffect(() => tracker.setListeners({ onNoteStart, onNoteStop }));
  useEffect(() => tracker.setHold(isHoldOn), [tracker, isHoldOn]);
  useEffect(() => {
    if (!isVisible) return;
    return () => {
      clearTimeout(releaseTimer.current);
      tracker.stopAllNotes();
    };
  }, [tracker, isVisible]);

  const playTimedNote = useCallback(
    (noteNumber: number) => {
      const { touchId, velocity, durationMs } = SCREEN_READER_NOTE;
      clearTimeout(releaseTimer.current);
      tracker.cancelTouch(touchId);
      tracker.startTouch(touchId, { noteNumber, velocity });
      releaseTimer.current = setTimeout(() => tracker.endTouch(touchId), durationMs);
    },
    [tracker],
  );

  const keys = useMemo(() => layOutKeys(lowestNote, size.width), [lowestNote, size.width]);
  const gesture = useMemo(() => createKeyboardGesture(tracker, keys, size), [tracker, keys, size]);

  return (
    <GestureDetector gesture={gesture}>
      <View role="group" aria-label="Keyboard" collapsable={false} onLayout={updateSize} style={{ height }}>
        {keys.map((key) => (
          // Keyed by interval, so that an octave change does not unmount a key under a finger.
          <PianoKey
            key={key.noteNumber - lowestNote}
            {...key}
            isSounding={soundingNotes.includes(key.noteNumber)}
            onActivate={playTimedNote}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
