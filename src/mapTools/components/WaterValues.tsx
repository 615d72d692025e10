import { useIsPro } from "@/access/entitlement";
import { useHeightSurvey } from "@/layers/hooks/useHeightSurvey";
import type { WaterSamples } from "@/mapTools/hooks/useWaterSamples";
import { useUnits } from "@/preferences";
import { useNow } from "@/services/useNow";
import { Text } from "@/ui/Text";
import { formatMeasure, MISSING } from "@core/format/units";

import { describeEddyFix, fixByEddy } from "@core/ocean/eddies";
import { LAYERS } from "@core/ocean/layers";
import type { GridSample } from "@core/ocean/sampling";
import { waterColorOf } from "@core/ocean/waterColors";
import { formatAge } from "@core/time";
import { upperFirst } from "es-toolkit/string";

/** The readout's lines: temperature, color for Pro, depth, and the sea's height if it is shown. */
export function WaterValues({ samples }: { samples: WaterSamples }) {
  const { temperature, color, depth, height } = samples;
  const units = useUnits();
  const isPro = useIsPro();
  return (
    <>
      <Value
        label="Temp"
        sample={temperature}
        format={(value) => formatMeasure("temperatureC", value, units)}
      />
      {isPro && (
        <Value label="Color" sample={color} format={(value) => upperFirst(waterColorOf(value))} />
      )}
      <Value
        label="Depth"
        sample={depth}
        format={(value) => formatMeasure("depthM", value, units)}
      />
      {height && <HeightValue sample={height} />}
    </>
  );
}

function HeightValue({ sample }: { sample: GridSample }) {
  const units = useUnits();
  const fix = fixByEddy(useHeightSurvey(sample)?.eddies ?? [], sample);
  return (
    <>
      <Value
        label="Height"
        sample={sample}
        format={(value) => formatMeasure("seaHeightM", value, units)}
      />
      {fix && <Text variant="smallStrong">{upperFirst(describeEddyFix(fix))}</Text>}
    </>
  );
}

interface ValueProps {
  label: string;
  sample: GridSample;
  format(value: number): string;
}

function Value({ label, sample: { layerId, value, sourceTime }, format }: ValueProps) {
  const now = useNow();
  const hasAge = sourceTime !== null && LAYERS[layerId].kind !== "static";
  return (
    <Text variant="small" color="muted">
      {`${label} `}
      <Text variant="bodyStrong">{value === null ? MISSING : format(value)}</Text>
      {value === null && " No data"}
      {hasAge && layerId === "sstAnalysis" && " (estimate)"}
      {hasAge && ` · ${formatAge(now - sourceTime)} old`}
    </Text>
  );
}
