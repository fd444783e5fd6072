/** The six rules of docs/course-audit.md, in order, and the check that the trims give the course's loudness. */
export const SOUND_RULES = [
  "answer",
  "audibility",
  "loudness",
  "controls",
  "solvability",
  "safety",
  "trims",
] as const;
export type SoundRule = (typeof SOUND_RULES)[number];

export type Finding = {
  isPassed: boolean;
  /** Gives the measured figure and, for a failure, what to change. */
  message: string;
  /** How far the figure is on the passing side of its limit, as a share of the limit. */
  margin?: number;
};

/** `writing` and `format` read the files, and render nothing. */
export type Check = Finding & { stepId: string; rule: SoundRule | "writing" | "format" };

export function createFailure(message: string): Finding {
  return { isPassed: false, message };
}

export function addAdvice(finding: Finding, advice: string): Finding {
  return finding.isPassed ? finding : { ...finding, message: `${finding.message}. ${advice}` };
}

export function addSubject(subject: string, finding: Finding): Finding {
  return { ...finding, message: `${subject}: ${finding.message}` };
}

export function findNarrowest(findings: Finding[]): Finding {
  return findings.reduce((narrowest, finding) =>
    (finding.margin ?? 0) < (narrowest.margin ?? 0) ? finding : narrowest,
  );
}

export function findWidest(findings: Finding[]): Finding {
  return findings.reduce((widest, finding) =>
    (finding.margin ?? 0) > (widest.margin ?? 0) ? finding : widest,
  );
}

export function formatValue(value: unknown): string {
  return typeof value === "number" ? String(Number(value.toPrecision(3))) : String(value);
}
