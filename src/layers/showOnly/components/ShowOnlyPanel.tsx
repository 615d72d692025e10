import { useIsPro } from "@/access/entitlement";
import { withPro } from "@/access/proGate";
import { describeLimits, NO_LIMITS, setLimits, SHOW_ONLY, speciesLimits } from "@/layers/limits";
import { MapPanel } from "@/map/components/MapPanel";
import { MapStatus } from "@/map/components/MapStatus";
import { closePanel } from "@/map/panels";
import { useLayerSettings } from "@/ocean/layerSettings";
import { useUnits } from "@/preferences";
import { useTargetSpecies } from "@/preferences/targetSpecies";
import { Button, CloseButton } from "@/ui/Button";
import { Chips, type Choice } from "@/ui/Chips";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import { type WaterColor, waterColorSchema } from "@core/ocean/waterColors";
import { capitalize } from "es-toolkit/string";
import { View } from "react-native";
import { RangeStrip } from "./RangeStrip";

/** The panel that picks the water to keep in color: by temperature, color and depth. */
export function ShowOnlyPanel() {
  const { surfaceRange, waterColor, depthRange } = useLayerSettings();
  const species = useTargetSpecies();
  const units = useUnits();
  const icon = useIsPro() ? undefined : "lock";
  const own = speciesLimits(species);
  const colors: Choice<WaterColor | null>[] = [
    { value: null, label: "Any" },
    ...waterColorSchema.options.map(
      (value) => ({ value, label: capitalize(value), icon }) as const,
    ),
  ];

  function showSpeciesWater() {
    setLimits(own);
    closePanel();
  }

  function chooseColor(color: WaterColor | null) {
    if (color) withPro(() => setLimits({ waterColor: color }));
    else setLimits({ waterColor: null });
  }

  return (
    <MapPanel name={SHOW_ONLY} title={SHOW_ONLY}>
      <Button
        kind="soft"
        icon="fish"
        label={`${species.name} water, ${describeLimits(own, units)}`}
        onPress={showSpeciesWater}
      />
      <RangeStrip
        title="Temperature"
        quantity="temperatureC"
        range={surfaceRange}
        opensAt={species.prefTempMinC}
        onChange={(range) => setLimits({ surfaceRange: range })}
      />
      <View style={{ gap: SPACE.xs }}>
        <Text variant="smallStrong">Color</Text>
        <Chips label="Color" choices={colors} value={waterColor} onChange={chooseColor} />
      </View>
      <RangeStrip
        title="Depth"
        quantity="depthM"
        range={depthRange}
        opensAt={0}
        onChange={(range) => setLimits({ depthRange: range })}
      />
    </MapPanel>
  );
}

/** A banner that says why some water is dimmed, with a button to show it all again. */
export function ShowOnlyChip() {
  const description = describeLimits(useLayerSettings(), useUnits());
  if (!description) return null;
  return (
    <MapStatus
      name="Water shown"
      icon="filter"
      tone="plain"
      title={`Only ${description}`}
      trailing={<CloseButton label="Show all water" onPress={() => setLimits(NO_LIMITS)} />}
    />
  );
}
