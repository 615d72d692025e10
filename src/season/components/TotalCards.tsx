import { awaitsEffort } from "@/season/effort";
import { formatFish, formatRate } from "@/season/wording";
import { useRecords } from "@/sync";
import { Card } from "@/ui/Card";
import { Figure } from "@/ui/Figure";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { formatDay } from "@core/format/typedTime";
import { counted, formatNumber, MISSING } from "@core/format/units";
import { nameSpecies } from "@core/logbook";
import type { Season, Totals, YearComparison } from "@core/logbook/season";
import { keysOf } from "@core/util/collections";
import { compact, uniq } from "es-toolkit/array";
import { StyleSheet } from "react-native";

const FIGURES = {
  Fish: ({ fish }: Totals) => String(fish),
  "Per hour": ({ tracked }: Totals) => formatRate(tracked),
  Hours: ({ tracked: { hours } }: Totals) => (hours > 0 ? formatNumber(hours, 1) : MISSING),
  "Per day": ({ fish, days }: Totals) => (days > 0 ? formatNumber(fish / days, 1) : MISSING),
  Days: ({ days }: Totals) => String(days),
};
const TRACKED_HEADLINE = ["Fish", "Per hour", "Hours", "Days"] as const;
const UNTRACKED_HEADLINE = ["Fish", "Per day", "Days"] as const;

export function TotalsCard({ totals, species, dates }: Season) {
  const unmeasured = useRecords("tracks").filter(awaitsEffort).length;
  const { fish, kept, released, tracked } = totals;
  const notes = compact([
    dates &&
      uniq([dates.first, dates.last])
        .map((day) => formatDay(day))
        .join(" to "),
    species.map((one) => `${nameSpecies(one)} ${one.count}`).join(" · "),
    kept + released > 0 && `${kept} kept, ${released} released.`,
    tracked.hours > 0 &&
      fish > tracked.fish &&
      `Rates leave out ${formatFish(fish - tracked.fish)} not on a track.`,
    unmeasured > 0 && `The hours of ${counted(unmeasured, "track")} are still to be counted.`,
  ]);
  return (
    <Card>
      <Row wrap>
        {(tracked.hours > 0 ? TRACKED_HEADLINE : UNTRACKED_HEADLINE).map((label) => (
          <Figure key={label} label={label} figure={FIGURES[label](totals)} />
        ))}
      </Row>
      {notes.length > 0 && (
        <Text variant="small" color="muted">
          {notes.join("\n")}
        </Text>
      )}
    </Card>
  );
}

const withoutYear = (day: string) => formatDay(day).replace(/, \d+$/, "");

export function YearsCard({ dates, year, current, previous, previousInFull }: YearComparison) {
  const columns = compact([
    { name: String(year), totals: current },
    { name: String(year - 1), totals: previous },
    previousInFull && { name: `All ${year - 1}`, totals: previousInFull },
  ]);
  const aside = uniq([dates.first, dates.last]).map(withoutYear).join(" – ");
  const title = `${year} against ${year - 1}`;
  if (previous.days === 0 && !previousInFull) {
    return (
      <Card title={title}>
        <Text variant="small" color="muted">
          Nothing from {year - 1} to compare. You can import an old log in the Logbook.
        </Text>
      </Card>
    );
  }
  const labels = keysOf(FIGURES).filter((label) =>
    columns.some(({ totals }) => FIGURES[label](totals) !== MISSING),
  );
  return (
    <Card title={title} aside={aside}>
      <Row aria-hidden gap="xs">
        {["", ...columns.map(({ name }) => name)].map((name) => (
          <Text key={name} variant="small" color="muted" style={styles.cell}>
            {name}
          </Text>
        ))}
      </Row>
      {labels.map((label) => (
        <Row
          key={label}
          gap="xs"
          accessible
          role="group"
          aria-label={`${label}, ${columns.map(({ name, totals }) => `${name}: ${FIGURES[label](totals)}`).join(", ")}`}
        >
          <Text variant="small" style={[styles.cell, styles.label]}>
            {label}
          </Text>
          {columns.map(({ name, totals }, index) => (
            <Text
              key={name}
              variant="smallFigure"
              color={index > 0 ? "muted" : "text"}
              style={styles.cell}
            >
              {FIGURES[label](totals)}
            </Text>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, textAlign: "right" },
  label: { textAlign: "left" },
});
