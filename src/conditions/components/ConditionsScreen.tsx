import { SharePositionButton } from "@/chart/components/SharePositionButton";
import type { Loaded } from "@/conditions/hooks/useConditions";
import { useForecast, useMarineReport, useTides } from "@/conditions/hooks/useConditions";
import { usePlace } from "@/conditions/hooks/usePlace";
import { calendarFrom } from "@/conditions/place";
import { useUnits } from "@/preferences";
import { useIsFailing } from "@/services/backoff";
import { useIsOnline } from "@/services/connection";
import { useNow } from "@/services/useNow";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { getMarineReport } from "@core/api/conditions";
import {
  lastFetchedAt,
  type MarineReport,
  officialCautions,
  weatherCautions,
  weatherDuring,
} from "@core/conditions";
import { forecastWindow } from "@core/ocean/sampling";
import { formatDayAndClock, startOfHour } from "@core/time";
import { useMemo, useState } from "react";
import { AlmanacCard } from "./AlmanacCard";
import { CautionList } from "./CautionList";
import { CalendarButton, DayChips } from "./DayPicker";
import { OfficialCards } from "./OfficialCards";
import { MyPositionButton, PlaceTitle } from "./PlaceTitle";
import { TideCard } from "./TideCard";
import { WeatherCard } from "./WeatherCard";

export function ConditionsScreen() {
  const { place, isBadLink } = usePlace();
  const { position, zone } = place;
  const now = useNow();
  const units = useUnits();
  const tides = useTides(place);
  const forecast = useForecast(place);
  const report = useMarineReport(place);

  const hour = startOfHour(now);
  const days = useMemo(() => calendarFrom(hour, zone), [hour, zone]);
  const [date, setDate] = useState<string>();
  const day = days.find((candidate) => candidate.date === date) ?? days[0];
  const picker = { days, day, zone, onChoose: setDate };

  const isForecastDay = day.start <= forecastWindow(now).end;
  const ahead = { start: Math.max(day.start, now), end: day.end };
  const hoursAhead = weatherDuring(forecast?.hours ?? [], {
    ...ahead,
    start: Math.max(day.start, hour),
  });
  const cautions = [
    ...(report === undefined ? [] : officialCautions(report, { span: ahead, now, zone })),
    ...(forecast === undefined ? [] : weatherCautions(hoursAhead, { zone, units })),
  ];

  return (
    <Screen
      kind="tab"
      title={<PlaceTitle place={place} />}
      actions={
        <>
          {place.point && <SharePositionButton point={place.point} />}
          <MyPositionButton />
          <CalendarButton {...picker} />
        </>
      }
    >
      <DayChips {...picker} />
      {isBadLink && (
        <Notice tone="caution">
          The link names no valid place, so this is {place.port?.name}.
        </Notice>
      )}
      <OfflineNotice report={report} zone={zone} />
      {isForecastDay && <CautionList cautions={cautions} />}
      <TideCard place={place} day={day} table={tides} />
      <AlmanacCard lat={position.lat} lon={position.lon} zone={zone} day={day} />
      {isForecastDay ? (
        <>
          <WeatherCard place={place} day={day} forecast={forecast} />
          <OfficialCards place={place} report={report} />
        </>
      ) : (
        <Notice tone="info">Wind, waves and alerts show for today and the next three days.</Notice>
      )}
      <Text variant="small" color="muted">
        Not for navigation. Check official forecasts and notices to mariners.
      </Text>
    </Screen>
  );
}

function OfflineNotice({ report, zone }: { report: Loaded<MarineReport>; zone: string }) {
  const isOnline = useIsOnline();
  if (!useIsFailing(getMarineReport) && isOnline) return null;
  const fetchedAt = report && lastFetchedAt(report);
  return (
    <Notice tone="info" lead={isOnline ? "Not updating." : "No signal."}>
      {fetchedAt
        ? `Alerts and reports are as of ${formatDayAndClock(fetchedAt, zone)}.`
        : "Alerts and reports for this place will load as soon as they can."}
    </Notice>
  );
}
