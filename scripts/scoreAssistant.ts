import { realModel } from "@functions/model/production";
import { groupBy } from "es-toolkit/array";
import { gradeModel, readLabelledMessages } from "./assistant/scoring";
import { CommandError, runCommand } from "./command";

/** The share of the messages that a model must read rightly. */
const PASS_SHARE = 0.9;

runCommand(async () => {
  const { modelId } = await realModel().catch((error) => {
    throw new CommandError(`${error.message} docs/reports.md says what to set.`);
  });
  const grades = await gradeModel(realModel, readLabelledMessages());
  const countRight = (some: typeof grades) =>
    some.filter(({ faults }) => faults.length === 0).length;
  const kinds = groupBy(grades, ({ reading: { question, unclear } }) =>
    question ? `Questions, ${question.topic}` : unclear ? "Not answerable" : "Plans and changes",
  );

  for (const { message, faults } of grades)
    if (faults.length > 0) console.log(`Missed ${JSON.stringify(message)}: ${faults.join("; ")}`);
  for (const [kind, some] of Object.entries({ ...kinds, [modelId]: grades }))
    console.log(`${kind}: ${countRight(some)} of ${some.length}`);
  if (countRight(grades) < PASS_SHARE * grades.length)
    throw new CommandError(`A model should read at least ${100 * PASS_SHARE}% rightly.`);
});
