import { STEP_CATEGORIES, type UnitResult } from "./auditUnit";
import { SOUND_RULES, type Check } from "./check";

const NARROWEST_MARGIN_COUNT = 10;

function formatCheck({ stepId, rule, message }: Check): string {
  return `${stepId} [${rule}] ${message}`;
}

function formatCounts(results: UnitResult[]): string {
  const lessonCount = results.filter(({ kind }) => kind === "lesson").length;
  const categories = results.flatMap(({ stepCategories }) => stepCategories);
  const stepCounts = STEP_CATEGORIES.map(
    (name) => `${categories.filter((category) => category === name).length} ${name}`,
  );
  return `Audited ${lessonCount} lessons, ${stepCounts.join(", ")}.`;
}

function formatRuleCounts(checks: Check[]): string[] {
  return SOUND_RULES.map((rule) => {
    const ruleChecks = checks.filter((check) => check.rule === rule);
    return `  ${rule.padEnd(12)} ${ruleChecks.filter(({ isPassed }) => isPassed).length} of ${ruleChecks.length} checks pass`;
  });
}

function formatNarrowestMargins(checks: Check[]): string[] {
  return checks
    .flatMap((check) =>
      check.isPassed && check.margin !== undefined ? [{ check, margin: check.margin }] : [],
    )
    .sort((left, right) => left.margin - right.margin)
    .slice(0, NARROWEST_MARGIN_COUNT)
    .map(({ check, margin }) => `  ${(100 * margin).toFixed(1).padStart(5)}%  ${formatCheck(check)}`);
}

export function listFailures(results: UnitResult[]): Check[] {
  return results.flatMap(({ checks }) => checks).filter(({ isPassed }) => !isPassed);
}

export function formatReport(results: UnitResult[]): string {
  const checks = results.flatMap((result) => result.checks);
  const failures = listFailures(results);
  return [
    formatCounts(results),
    ...formatRuleCounts(checks),
    "",
    "Narrowest margins, as a share of the limit:",
    ...formatNarrowestMargins(checks),
    "",
    ...failures.map((check) => `FAIL ${formatCheck(check)}`),
    failures.length === 0 ? "The audit passed." : `Failed checks: ${failures.length}`,
  ].join("\n");
}
