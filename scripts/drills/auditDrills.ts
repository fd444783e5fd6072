import { DIFFICULTIES, STARTING_DIFFICULTY } from "@/domain/drills/staircase";

import { auditSample, EVERY_DIFFICULTY_RULES, listFailures } from "./auditSample";
import { selectSkills } from "./selectSkills";
import { findNarrowest } from "../audit/check";
import { runCommand } from "../content/runCommand";

// Audits every seeded question at every difficulty. The arguments are skill ids, and the default is every skill.
runCommand(async () => {
  for (const skill of selectSkills(process.argv.slice(2))) {
    const checks = [
      ...auditSample(skill, ["audibility"], () => STARTING_DIFFICULTY),
      ...DIFFICULTIES.flatMap((difficulty) => auditSample(skill, EVERY_DIFFICULTY_RULES, () => difficulty)),
    ];
    const failures = listFailures(checks);
    const worstLoudness = findNarrowest(checks.filter(({ rule }) => rule === "loudness"));
    console.log(
      `${skill.id}: ${failures.length} of ${checks.length} checks failed. At worst, ${worstLoudness.message}`,
    );
    for (const failure of failures) console.error(`  ${failure}`);
    if (failures.length > 0) process.exitCode = 1;
  }
});
