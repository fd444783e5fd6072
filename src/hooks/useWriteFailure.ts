import { useStore } from "zustand";

import { useStores } from "./useStores";

/** `message` describes the last failed write in the learner's words, and is null once dismissed. */
export function useWriteFailure() {
  const { writeFailure, dismissWriteFailure } = useStores();
  const message = useStore(writeFailure, (state) => state.message);
  return { message, dismissWriteFailure };
}
