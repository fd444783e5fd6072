const SPOKEN_WORDS_PER_SECOND = 2.6;

/** Returns the length of `text` up to the end of the sentence that is being spoken at `fraction`, in [0, 1]. */
export function findSpokenLength(text: string, fraction: number): number {
  const sentenceEnds = [...text.matchAll(/[.!?] /g)].map(({ index }) => index + 1);
  return sentenceEnds.find((sentenceEnd) => sentenceEnd > fraction * text.length) ?? text.length;
}

export function estimateSpeechSeconds(text: string): number {
  return text.split(" ").length / SPOKEN_WORDS_PER_SECOND;
}
