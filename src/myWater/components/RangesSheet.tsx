import {
  rangesText,
  rangesTextSchema,
  rangeText,
  rangeTextSchema,
  rangeUnit,
} from "@/myWater/rangeForm";
import { useUnits } from "@/preferences";
import { saveOwnRanges, useMyWater } from "@/preferences/myWater";
import { useFishingRegion } from "@/preferences/targetSpecies";
import { useSuggestedRanges } from "@/season/hooks/useSeason";
import { explainPattern } from "@/season/wording";
import { useRecordForm } from "@/sync/useRecordForm";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { FieldRow, NumberField } from "@/ui/FormField";
import { SaveBar } from "@/ui/SaveBar";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { type Region, REGIONS } from "@core/geo/regions";
import {
  type Basin,
  isInRange,
  OWN_FACTOR_IDS,
  type OwnFactorId,
  type OwnRange,
  resolveSpecies,
  type Species,
  speciesIdSchema,
  stockIdOf,
} from "@core/species";
import { Redirect, useLocalSearchParams } from "expo-router";
import { MyWaterGate } from "./MyWaterGate";
import { RangeBars } from "./RangeBars";

const TITLES: Record<OwnFactorId, string> = { temperature: "Temperature", chlorophyll: "Color" };
const LEVELS: Record<Species["habitat"], string> = {
  surface: "At the surface",
  midwater: "At the fish’s depth",
  seabed: "At the seabed",
};
const BASIN_NAMES: Record<Basin, string> = {
  pacific: "from Baja to Alaska",
  hawaii: "in Hawaii",
  atlantic: "in the Atlantic and the Gulf",
};
const ENDS = [
  ["low", "From"],
  ["high", "To"],
] as const;

/** The editor of one species' ranges. */
export function RangesSheet() {
  const id = speciesIdSchema.safeParse(useLocalSearchParams().speciesId).data;
  const inView = useFishingRegion();
  if (!id) return <Redirect href="/my-water" />;
  const region = [inView, ...REGIONS].find((one) => isInRange(id, one))!;
  return (
    <MyWaterGate>
      <RangesForm
        key={stockIdOf(id, region)}
        standard={resolveSpecies(id, { region })}
        region={region}
      />
    </MyWaterGate>
  );
}

function RangesForm({ standard, region }: { standard: Species; region: Region }) {
  const stockId = stockIdOf(standard.id, region);
  const units = useUnits();
  const suggested = useSuggestedRanges(standard.id, region.basin);
  const mayGetSuggestion = standard.habitat !== "seabed" && Object.keys(suggested).length === 0;
  const { form, saving } = useRecordForm({
    initialTexts: rangesText(useMyWater()?.[stockId], units),
    schema: rangesTextSchema(units),
    isLong: true,
    save: ({ values }) => saveOwnRanges(stockId, values),
  });

  function fill(id: OwnFactorId, range: OwnRange | undefined) {
    const text = rangeText(id, range, units);
    for (const [end] of ENDS) form.setFieldValue(`${id}.${end}`, text[end]);
  }

  return (
    <Screen
      kind="sheet"
      title={`My ${standard.name.toLowerCase()} water`}
      footer={<SaveBar {...saving} />}
    >
      {OWN_FACTOR_IDS.filter((id) => standard.weights[id] > 0).map((id) => (
        <form.Subscribe key={id} selector={({ values }) => values[id]}>
          {(text) => (
            <Card
              role="group"
              aria-label={TITLES[id]}
              title={TITLES[id]}
              aside={id === "temperature" ? LEVELS[standard.habitat] : "Chlorophyll"}
            >
              <RangeBars
                id={id}
                standard={standard}
                suggested={suggested[id]}
                own={rangeTextSchema(id, units).safeParse(text).data}
              />
              {suggested[id] && (
                <>
                  <Text variant="small" color="muted">
                    {explainPattern(suggested[id].pattern)}
                  </Text>
                  <Button
                    kind="soft"
                    label="Use my log’s range"
                    onPress={() => fill(id, suggested[id])}
                  />
                </>
              )}
              <FieldRow>
                {ENDS.map(([end, label]) => (
                  <form.Field key={end} name={`${id}.${end}`}>
                    {(field) => (
                      <NumberField field={field} label={label} unit={rangeUnit(id, units).symbol} />
                    )}
                  </form.Field>
                ))}
              </FieldRow>
              {text.low + text.high !== "" && (
                <Button
                  kind="plain"
                  label="Reset to standard"
                  onPress={() => fill(id, undefined)}
                />
              )}
            </Card>
          )}
        </form.Subscribe>
      ))}
      <Text variant="small" color="muted">
        {standard.basins.length > 1 && `These ranges apply ${BASIN_NAMES[region.basin]}. `}A blank
        range stays standard. Trips already planned keep their scores.
        {mayGetSuggestion && " Once your tracks and catches show a best range, it is offered here."}
      </Text>
    </Screen>
  );
}
