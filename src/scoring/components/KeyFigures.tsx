import { waveFigure, windFigure } from "@/conditions/figures";
import { useSurfaceField } from "@/ocean/layerSettings";
import { useUnits } from "@/preferences";
import type { PointSamples } from "@/scoring/readings";
import { Figure } from "@/ui/Figure";
import { Row } from "@/ui/Row";
import { measure } from "@core/format/units";
import { LAYERS } from "@core/ocean/layers";

/** Sea temperature and depth, for users without Pro, who do not see them among the factors. */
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
  const { windSpeed, windDirection, swellHeight, swellPeriod, windWaveHeight } = samples;
  return (
    <Row wrap>
      <Figure {...windFigure("Wind", units, windSpeed.value, windDirection.value)} />
      <Figure {...waveFigure("Swell", units, swellHeight.value, swellPeriod.value)} />
      <Figure {...waveFigure("Wind waves", units, windWaveHeight.value, null)} />
    </Row>
  );
}
