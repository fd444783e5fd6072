import { isControlId } from "@/domain/synth/controls";
import type { ControlId } from "@/domain/synth/patchParams";

import { isMeasureId, MEASURES, type MeasureId } from "./measures/measures";
import { parseName, type PatchTest } from "./names";

/** One statement about a sound. All but `name` compare it with another sound. `sign` is 1 for more and -1 for less. */
export type Claim = { text: string } & (
  | { kind: "name"; name: string; test: PatchTest; isNegated: boolean }
  | { kind: "measure"; measureId: MeasureId; sign: number }
  | { kind: "control"; controlId: ControlId; sign: number }
  | { kind: "change"; controlId: ControlId; isNegated: boolean }
);

function parseComparative(text: string, subject: string, sign: number): Claim {
  if (isMeasureId(subject)) return { text, kind: "measure", measureId: subject, sign };
  if (isControlId(subject)) return { text, kind: "control", controlId: subject, sign };
  throw new Error(
    `"${subject}" is not a control id or one of the measures: ${Object.keys(MEASURES).join(", ")}`,
  );
}

function parseClaim(text: string): Claim {
  const [, verb = "is", subject = ""] = /^(?:(is|not|more|less|changed|same) )?(.*)$/.exec(text) ?? [];
  switch (verb) {
    case "more":
    case "less":
      return parseComparative(text, subject, verb === "more" ? 1 : -1);
    case "changed":
    case "same":
      if (!isControlId(subject)) throw new Error(`"${subject}" is not a control id`);
      return { text, kind: "change", controlId: subject, isNegated: verb === "same" };
    default:
      return { text, kind: "name", name: subject, test: parseName(subject), isNegated: verb === "not" };
  }
}

/** Parses the `measure` of an A/B question or the id of an option, such as "square and not pulse". */
export function parseClaims(text: string): Claim[] {
  return text.split(" and ").map(parseClaim);
}
