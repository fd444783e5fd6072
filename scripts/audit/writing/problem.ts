/** A broken writing rule. `stepId` is the lesson's id when the rule concerns the whole lesson. */
export type Problem = { stepId: string; message: string };

/** Each rule is its condition and its message. */
export function listBrokenRules(stepId: string, rules: [isKept: boolean, message: string][]): Problem[] {
  return rules.filter(([isKept]) => !isKept).map(([, message]) => ({ stepId, message }));
}
