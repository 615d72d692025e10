import { waveFigure, windFigure } from "@/conditions/figures";
import type { Loaded } from "@/conditions/hooks/useConditions";
import { useCursor } from "@/conditions/hooks/useCursor";
import type { Day } from "@/conditions/place";
import { useDownloadAdvice } from "@/ocean/useDownloadAdvice";
import { useUnits } from "@/preferences";
import { useBoat } from "@/preferences/boat";
import { useNow } from "@/services/useNow";
import { Card } from "@/ui/Card";
import { Loading } from "@/ui/EmptyState";
import { FigureGrid } from "@/ui/FigureGrid";
import { Text } from "@/ui/Text";
import { type PointForecast, weatherDuring } from "@core/conditions";
import { formatMeasure } from "@core/format/units";
import type { LatLon } from "@core/geo";
import { nearestRegion } from "@core/geo/regions";
import { assumedHandling } from "@core/records/boat";
import { formatAge, formatDayAndClock, HOUR_MS } from "@core/time";
import { compact } from "es-toolkit/array";
import { DayChart } from "./DayChart";
import { Unavailable } from "./PartCard";
import { WEATHER_HEIGHT, WeatherBars, WeatherKey } from "./WeatherBars";

const TITLE = "Wind and waves";

interface Props<Forecast> {
  /** The name of the grounds, if the forecast is for named ones. */
  where: string | null;
  zone: string;
  /** The port or point whose limits apply. */
  position: LatLon;
  day: Day;
  forecast: Forecast;
}

export function WeatherCard({ forecast, ...props }: Props<Loaded<PointForecast>>) {
  const cause = useDownloadAdvice() ?? "There is no hourly forecast for this place.";
  if (forecast) return <WeatherDay {...props} forecast={forecast} />;
  return (
    <Card title={TITLE}>
      {forecast === undefined ? (
        <Loading label="Loading the forecast" />
      ) : (
        <Unavailable advice={`${cause} Check the official forecast.`} />
      )}
    </Card>
  );
}

function WeatherDay({ where, zone, position, day, forecast }: Props<PointForecast>) {
  const units = useUnits();
  const boat = useBoat();
  const handling = boat ?? assumedHandling(position);
  const limits = `${formatMeasure("speedKt", handling.windLimitKt, units)}, ${formatMeasure("waveM", handling.seaLimitM, units)}`;
  const age = formatAge(useNow() - forecast.runAt);
  const cursor = useCursor(day, zone, HOUR_MS);
  const hours = weatherDuring(forecast.hours, day);
  const hour = hours.find(({ time }) => time === cursor.time) ?? hours[0];
  const when = formatDayAndClock(hour.time, zone);
  const figures = [
    windFigure("Wind", units, hour.windSpeed, hour.windDirection),
    windFigure("Gusts", units, hour.gust),
    waveFigure("Seas", units, hour.waveHeight, hour.wavePeriod),
    waveFigure("Swell", units, hour.swellHeight, hour.swellPeriod, hour.swellDirection),
    waveFigure("Wind waves", units, hour.windWaveHeight, hour.windWavePeriod),
  ];
  const valueText = [
    when,
    ...figures.map(({ label, figure, unit }) => `${label} ${figure} ${unit}`),
  ].join(", ");

  return (
    <Card title={TITLE} aside={when}>
      <FigureGrid columns={3} figures={figures} />
      <DayChart
        label="Wind and wave forecast"
        span={{ start: day.start - HOUR_MS / 2, end: day.end - HOUR_MS / 2 }}
        zone={zone}
        height={WEATHER_HEIGHT}
        cursor={{ ...cursor, valueText }}
      >
        {(x) => (
          <WeatherBars
            x={x}
            hours={hours}
            cursorTime={hour.time}
            handling={handling}
            advisory={nearestRegion(position).advisory}
          />
        )}
      </DayChart>
      <WeatherKey limits={`${boat ? "Your" : "Assumed"} limits: ${limits}`} />
      <Text variant="small" color="muted">
        {compact([where && `At ${where}`, ...forecast.sources, `run ${age} ago`]).join(" · ")}
      </Text>
    </Card>
  );
}
