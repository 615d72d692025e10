import type { Loaded } from "@/conditions/hooks/useConditions";
import type { Place } from "@/conditions/place";
import { useNow } from "@/services/useNow";
import { Card } from "@/ui/Card";
import { Loading } from "@/ui/EmptyState";
import { NATIONALITIES } from "@core/chart";
import { ageReport, CHECK_WEATHER, type MarineReport, UNAVAILABLE } from "@core/conditions";
import { AlertsCard } from "./AlertsCard";
import { BarReportCard } from "./BarReportCard";
import { BuoyCard } from "./BuoyCard";
import { Unavailable } from "./PartCard";
import { ZoneForecastCard } from "./ZoneForecastCard";

/** The latest from the Weather Service, the Coast Guard and the buoys, whichever day is chosen. */
export function OfficialCards({ place, report }: { place: Place; report: Loaded<MarineReport> }) {
  const now = useNow();
  const { zone } = place;
  if (!report) {
    return (
      <Card title="Alerts and reports">
        {report === undefined ? (
          <Loading label="Loading alerts and reports" />
        ) : (
          <Unavailable advice={CHECK_WEATHER} />
        )}
      </Card>
    );
  }

  const aged = ageReport(report, now);
  const { abroad, bar, barForecast, zones, buoys } = aged;
  return (
    <>
      <AlertsCard report={aged} zone={zone} />
      {bar && <BarReportCard name={place.port?.bar} part={bar} zone={zone} />}
      {barForecast && <ZoneForecastCard title="Bar forecast" part={barForecast} zone={zone} />}
      {zones.map(({ id, name, forecast }) => (
        <ZoneForecastCard
          key={id}
          title="Zone forecast"
          subtitle={name}
          part={forecast}
          zone={zone}
        />
      ))}
      {zones.length === 0 && abroad?.isAll && (
        <Card title="Zone forecast">
          <Unavailable
            lead={`NWS writes no coastal forecast for ${NATIONALITIES[abroad.country]} waters.`}
            advice="The wind and waves above come from a model alone."
          />
        </Card>
      )}
      {zones.length === 0 && !abroad?.isAll && (
        <ZoneForecastCard title="Zone forecast" part={UNAVAILABLE} zone={zone} />
      )}
      {(buoys.length > 0 ? buoys : [UNAVAILABLE]).map((buoy, index) => (
        <BuoyCard key={index} part={buoy} place={place} />
      ))}
    </>
  );
}
