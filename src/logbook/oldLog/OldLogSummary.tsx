import { LinesCard } from "@/saved/components/ImportNotes";
import { Card } from "@/ui/Card";
import { Figure } from "@/ui/Figure";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { DAY_FORMAT, formatDay } from "@core/format/typedTime";
import { counted } from "@core/format/units";
import { countCatches } from "@core/logbook";
import { hasPosition, MAX_NOTE_LENGTH, timeZoneOf } from "@core/records";
import type { LogPlan, OldLog } from "@core/saved/oldLog";
import { localTime } from "@core/time";
import { compact, maxBy, minBy, uniq } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";

/** Names the first kind of record that there is, as in "12 catches". Empty if there is none. */
export function describeDrafts({ catches, observations, days }: OldLog | LogPlan): string {
  if (catches.length > 0) return countCatches(catches.length);
  if (observations.length > 0) return counted(observations.length, "observation");
  return days.length > 0 ? counted(days.length, "day") : "";
}

/** What an import adds, and which gaps its catches will keep. */
export function OldLogSummary({
  fileName,
  plan,
}: {
  fileName: string;
  plan: LogPlan & { log: OldLog };
}) {
  const { catches, observations, days, knownCount, log } = plan;
  const ends = compact([minBy(catches, ({ time }) => time), maxBy(catches, ({ time }) => time)]);
  const span = uniq(ends.map((one) => localTime(one.time, timeZoneOf(one)).toFormat(DAY_FORMAT)));
  const unplacedCount = catches.filter((one) => !hasPosition(one)).length;
  const untimedCount = catches.filter(({ isUntimed }) => isUntimed).length;
  const facts = compact([
    span.join(" to "),
    observations.length > 0 && `Also ${counted(observations.length, "observation")}`,
    days.length > 0 && `Also ${counted(days.length, "day")} from rows with no fish`,
    unplacedCount > 0 && `${countCatches(unplacedCount)} with no position`,
    untimedCount > 0 && `${countCatches(untimedCount)} with no time of day`,
  ]);
  const figure = (label: string, count: number) => (
    <Figure label={label} figure={count.toLocaleString("en-US")} unit="" />
  );

  return (
    <Card title={fileName} icon="table">
      <Row wrap>
        {figure("New catches", catches.length)}
        {figure(
          "Fish",
          sumBy(catches, ({ count }) => count),
        )}
        {figure("Already here", knownCount)}
      </Row>
      {facts.length > 0 && (
        <Text variant="small" color="muted">
          {facts.join("\n")}
        </Text>
      )}
      {log.unreadRows.length > 0 && (
        <Notice tone="caution" lead={`${counted(log.unreadRows.length, "row")} cannot be read.`}>
          See below.
        </Notice>
      )}
    </Card>
  );
}

/** Everything in the file that is left out, or is kept only as text. */
export function OldLogLeftovers({ log, plan }: { log: OldLog; plan: LogPlan }) {
  const { unreadRows, unreadCells, shortenedNotes, skippedRows } = log;
  return (
    <>
      <LinesCard
        title={`${counted(unreadRows.length, "row")} not imported`}
        reason="Correct the sheet and import it again. Only what is new will be added."
        lines={unreadRows}
      />
      <LinesCard
        title={`${counted(unreadCells.length, "cell")} kept as text`}
        reason="A cell that cannot be read goes into its catch’s note."
        lines={unreadCells}
      />
      <LinesCard
        title={`${counted(shortenedNotes.length, "note")} cut short`}
        reason={`A note holds ${counted(MAX_NOTE_LENGTH, "character")}. This is what is left off.`}
        lines={shortenedNotes}
      />
      <LinesCard
        title={`${counted(plan.clashingDays.length, "day")} left unchanged`}
        reason="The logbook has its own notes for the day, so these are not added."
        lines={plan.clashingDays.map(({ id, note }) => `${formatDay(id)}: ${note}`)}
      />
      <LinesCard
        title={`${counted(skippedRows.length, "row")} skipped`}
        reason="Titles, totals and other lists are not catches."
        lines={skippedRows}
      />
      {log.hasCommentsOrPictures && (
        <Notice tone="caution">
          The workbook’s pictures and pop-up comments are not imported.
        </Notice>
      )}
    </>
  );
}
