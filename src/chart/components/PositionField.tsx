import { useCompass } from "@/preferences/compass";
import { useVantage, type Vantage } from "@/preferences/vantage";
import type { Choice } from "@/ui/Chips";
import { ChoiceList } from "@/ui/ChoiceList";
import { FormField, type TextBinding } from "@/ui/FormField";
import { Text } from "@/ui/Text";
import { isAtSea } from "@core/chart";
import { type Compass, formatPosition, formatRangeAndBearing } from "@core/format/navigation";
import { distanceNm, type LatLon } from "@core/geo";
import { parseReadings, unlessRefused } from "@core/position";

const QUESTION = "Which do you mean?";

/**
 * A form's position field. It shows what it understood and how far away that is, so that a slip is
 * seen before it is saved. Its form rule is `positionFieldSchema(useVantage(), original)`.
 */
export function PositionField({ field }: { field: TextBinding }) {
  const vantage = useVantage();
  const compass = useCompass();
  const typed = field.state.value;
  const { asWritten, asMinutes, needsChoice } =
    unlessRefused(() => parseReadings(typed, vantage)) ?? {};
  const chosen = (!needsChoice && asWritten) || null;
  const choiceOf = (point: LatLon, reading: string): Choice<LatLon> => ({
    icon: point === chosen ? "radiobox-marked" : "radiobox-blank",
    value: point,
    label: formatPosition(point),
    detail: `${reading}\n${describePlace(point, vantage, compass)}`,
  });

  return (
    <>
      <FormField
        field={field}
        label="Position"
        placeholder="46 54.3N 124 45.2W"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {asWritten && !asMinutes && (
        <Text variant="small" color="muted">
          {formatPosition(asWritten) !== typed && `${formatPosition(asWritten)}\n`}
          {describePlace(asWritten, vantage, compass)}
        </Text>
      )}
      {asWritten && asMinutes && (
        <>
          {field.state.meta.errors.length === 0 && <Text variant="smallStrong">{QUESTION}</Text>}
          <ChoiceList
            title={QUESTION}
            choices={[
              choiceOf(asMinutes, "As degrees and minutes"),
              choiceOf(asWritten, "As decimal degrees"),
            ]}
            value={chosen}
            onChoose={(point) => field.handleChange(formatPosition(point))}
          />
        </>
      )}
    </>
  );
}

/** Nearer than this, the range reads as zero and the bearing means nothing. */
const SAME_PLACE_NM = 0.05;

function describePlace(point: LatLon, from: Vantage, compass: Compass): string {
  if (distanceNm(from, point) < SAME_PLACE_NM) return `At ${from.name}`;
  return `${isAtSea(point) ? "" : "On land, "}${formatRangeAndBearing(from, point, compass)} from ${from.name}`;
}
