import { changeUnits, useUnits } from "@/preferences";
import { chooseNorth, useCompass } from "@/preferences/compass";
import { Card } from "@/ui/Card";
import { Chips, type Choice } from "@/ui/Chips";
import { Text } from "@/ui/Text";
import type { Units } from "@core/format/units";
import { keysOf } from "@core/util/collections";
import { Fragment } from "react";

const GROUPS: { [Name in keyof Units]: { label: string; choices: Choice<Units[Name]>[] } } = {
  depth: {
    label: "Depth",
    choices: [
      { value: "feet", label: "Feet" },
      { value: "fathoms", label: "Fathoms" },
      { value: "meters", label: "Meters" },
    ],
  },
  temperature: {
    label: "Temperature",
    choices: [
      { value: "fahrenheit", label: "°F" },
      { value: "celsius", label: "°C" },
    ],
  },
  system: {
    label: "Waves, tides, fish and fuel",
    choices: [
      { value: "imperial", label: "ft, lb, gal" },
      { value: "metric", label: "m, kg, L" },
    ],
  },
};

const NORTHS = [
  { value: "magnetic", label: "Magnetic" },
  { value: "true", label: "True" },
] as const;

export function UnitsCard() {
  const { north } = useCompass();
  const units = useUnits();
  return (
    <Card title="Units">
      {keysOf(GROUPS).map((name) => (
        <Fragment key={name}>
          <Text variant="small" color="muted">
            {GROUPS[name].label}
          </Text>
          <Chips<string>
            {...GROUPS[name]}
            value={units[name]}
            onChange={(value) => changeUnits({ [name]: value })}
          />
        </Fragment>
      ))}
      <Text variant="small" color="muted">
        Bearings
      </Text>
      <Chips label="Bearings" choices={NORTHS} value={north} onChange={chooseNorth} />
      <Text variant="small" color="muted">
        Speeds are in knots, and distances in nautical miles.
      </Text>
    </Card>
  );
}
