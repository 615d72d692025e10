import { useUnits } from "@/account/preferences";
import { useSurfaceField } from "@/layers/settings";
import type { PointSamples } from "@/scoring/readings";
import { Figure } from "@/ui/Figure";
import { Row } from "@/ui/Row";
import { LAYERS } from "@core/layers";
import { compassPoint } from "@core/navigationText";
import { formatMeasure, measure } from "@core/units";

/** For those who do not see these two in the factor breakdown. */
export function WaterFigures({ samples }: { samples: PointSamples }) {
  const units = useUnits();
  const surface = useSurfaceField();
  return (
    <Row wrap>
      <Figure
        label={LAYERS[surface].name}
        {...measure("temperatureC", samples[surface].value, units)}
      />
      <Figure label="Depth" {...measure("depthM", samples.depth.value, units)} />
    </Row>
  );
}

export function WeatherFigures({ samples }: { samples: PointSamples }) {
  const units = useUnits();
  const wind = measure("speedKt", samples.windSpeed.value, units);
  const swell = measure("waveM", samples.swellHeight.value, units);
  const from = samples.windDirection.value;
  const period = samples.swellPeriod.value;
  return (
    <Row wrap>
      <Figure
        label="Wind"
        figure={wind.figure}
        unit={from === null ? wind.unit : `${wind.unit} ${compassPoint(from)}`}
      />
      <Figure
        label="Swell"
        figure={swell.figure}
        unit={
          period === null
            ? swell.unit
            : `${swell.unit} at ${formatMeasure("periodS", period, units)}`
        }
      />
      <Figure label="Wind waves" {...measure("waveM", samples.windWaveHeight.value, units)} />
    </Row>
  );
}
