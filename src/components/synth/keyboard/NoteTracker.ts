import type { KeyPress } from "./keyLayout";

export type NoteListeners = {
  onNoteStart: (noteNumber: number, velocity: number) => void;
  onNoteStop: (noteNumber: number) => void;
};

/** Turns touches into notes. Every note that it starts, it stops exactly once. */
export class NoteTracker {
  private readonly notesByTouchId = new Map<number, number>();
  /** Notes whose keys were released while hold was on. */
  private readonly latchedNotes = new Set<number>();
  private soundingNotes: readonly number[] = [];
  private isHoldOn = false;

  constructor(
    private listeners: NoteListeners,
    private readonly onSoundingNotesChange: (noteNumbers: readonly number[]) => void,
  ) {}

  setListeners(listeners: NoteListeners): void {
    this.listeners = listeners;
  }

  /** While hold is on, a chord sounds until the next chord begins. */
  setHold(isHoldOn: boolean): void {
    this.isHoldOn = isHoldOn;
    this.latchedNotes.clear();
    this.stopReleasedNotes();
  }

  startTouch(touchId: number, press: KeyPress): void {
    if (this.notesByTouchId.size === 0) {
      this.latchedNotes.clear();
      this.stopReleasedNotes();
    }
    this.pressKey(touchId, press);
  }

  moveTouch(touchId: number, press: KeyPress): void {
    if (this.notesByTouchId.has(touchId)) this.pressKey(touchId, press);
  }

  endTouch(touchId: number): void {
    const noteNumber = this.notesByTouchId.get(touchId);
    if (this.isHoldOn && noteNumber !== undefined) this.latchedNotes.add(noteNumber);
    this.cancelTouch(touchId);
  }

  cancelTouch(touchId: number): void {
    this.notesByTouchId.delete(touchId);
    this.stopReleasedNotes();
  }

  stopAllNotes(): void {
    this.notesByTouchId.clear();
    this.latchedNotes.clear();
    this.stopReleasedNotes();
  }

  /** The new note starts before the touch's previous note stops, so a glissando is legato. */
  private pressKey(touchId: number, { noteNumber, velocity }: KeyPress): void {
    this.notesByTouchId.set(touchId, noteNumber);
    if (!this.soundingNotes.includes(noteNumber)) {
      this.listeners.onNoteStart(noteNumber, velocity);
      this.setSoundingNotes([...this.soundingNotes, noteNumber]);
    }
    this.stopReleasedNotes();
  }

  private stopReleasedNotes(): void {
    const heldNotes = new Set([...this.notesByTouchId.values(), ...this.latchedNotes]);
    const releasedNotes = this.soundingNotes.filter((noteNumber) => !heldNotes.has(noteNumber));
    for (const noteNumber of releasedNotes) this.listeners.onNoteStop(noteNumber);
    if (releasedNotes.length > 0) this.setSoundingNotes([...heldNotes]);
  }

  private setSoundingNotes(noteNumbers: readonly number[]): void {
    this.soundingNotes = noteNumbers;
    this.onSoundingNotesChange(noteNumbers);
  }
}
