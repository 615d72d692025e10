import { SharePositionButton } from "@/chart/components/SharePositionButton";
import { AlmanacCard } from "@/conditions/components/AlmanacCard";
import { BarCard } from "@/conditions/components/BarCard";
import { CautionList } from "@/conditions/components/CautionList";
import { CalendarButton } from "@/conditions/components/DayPicker";
import { OfficialCards } from "@/conditions/components/OfficialCards";
import { MyPositionButton, PlaceTitle } from "@/conditions/components/PlaceTitle";
import { TideCard } from "@/conditions/components/TideCard";
import { WeatherCard } from "@/conditions/components/WeatherCard";
import type { Loaded } from "@/conditions/hooks/useConditions";
import { useForecast, useMarineReport, useTides } from "@/conditions/hooks/useConditions";
import { usePlace } from "@/conditions/hooks/usePlace";
import { calendarFrom, placeOfGrounds } from "@/conditions/place";
import { useUnits } from "@/preferences";
import { useIsFailing } from "@/services/backoff";
import { useIsOnline } from "@/services/connection";
import { useNow } from "@/services/useNow";
import { Notice } from "@/ui/Notice";
import { layout, Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import { useGrounds, useWeek } from "@/week/hooks/useWeek";
import { getMarineReport } from "@core/api/conditions";
import {
  lastFetchedAt,
  type MarineReport,
  officialCautions,
  weatherCautions,
  weatherDuring,
} from "@core/conditions";
import { nearestRegion } from "@core/geo/regions";
import { WEEK_DAYS } from "@core/ocean/sampling";
import { formatDayAndClock, localTime, type Span, startOfHour } from "@core/time";
import { nameGrounds } from "@core/trips/week";
import { differenceBy } from "es-toolkit/array";
import { useMemo, useRef, useState } from "react";
import { type ScrollView, View } from "react-native";
import { DayCard } from "./DayCard";
import { GroundsButton } from "./GroundsButton";
import { WatchCard } from "./WatchCard";
import { WeekCard } from "./WeekCard";

/** The Conditions tab: the bar now, then the week, then the chosen day in full. */
export function ConditionsScreen() {
  const { place, isBadLink } = usePlace();
  const { position, zone, port, point } = place;
  const { advisory } = nearestRegion(position);
  const isInside = !!port && port.waters !== "ocean";
  const now = useNow();
  const units = useUnits();
  const tides = useTides(place);
  const grounds = useGrounds(place);
  const atGrounds = useMemo(() => placeOfGrounds(place, grounds), [place, grounds]);
  const report = useMarineReport(atGrounds);
  const reading = useWeek(place, grounds);

  const hour = startOfHour(now);
  const days = useMemo(() => calendarFrom(hour, zone), [hour, zone]);
  const [date, setDate] = useState<string>();
  const day = days.find((candidate) => candidate.date === date) ?? days[0];
  const weekDay = reading.week?.days.find(({ start }) => start === day.start);
  const isForecastDay = days.indexOf(day) < WEEK_DAYS;
  const forecast = useForecast(atGrounds, { span: day });

  const scroller = useRef<ScrollView>(null);
  const weekHeight = useRef(0);
  function openDay(midnight: number) {
    setDate(days.find(({ start }) => start === midnight)?.date);
    scroller.current?.scrollTo({ y: weekHeight.current + SPACE.md });
  }

  const officialDuring = ({ start, end }: Span) =>
    report === undefined
      ? []
      : officialCautions(report, { span: { start: Math.max(start, now), end }, now, zone });
  const warnings = officialDuring(days[0]).filter(
    ({ level, issued }) => level === "warning" && issued?.by === "nws",
  );
  const hoursAhead = weatherDuring(forecast?.hours ?? [], {
    ...day,
    start: Math.max(day.start, hour),
  });
  const cautions = [
    ...differenceBy(officialDuring(day), warnings, ({ lead }) => lead),
    ...(forecast === undefined
      ? []
      : weatherCautions(hoursAhead, { advisory, isInside, zone, units })),
  ];

  return (
    <Screen
      kind="tab"
      title={<PlaceTitle place={place} />}
      actions={
        point ? (
          <SharePositionButton point={point} />
        ) : (
          port && <GroundsButton port={port} grounds={grounds} />
        )
      }
      scrollRef={scroller}
    >
      <View
        style={{ gap: SPACE.md }}
        onLayout={({ nativeEvent }) => (weekHeight.current = nativeEvent.layout.height)}
      >
        {isBadLink && (
          <Notice tone="caution">The link names no valid place, so this is {port?.name}.</Notice>
        )}
        <OfflineNotice report={report} zone={zone} />
        {port && <BarCard port={port} />}
        <CautionList cautions={warnings} />
        {port && (
          <WeekCard
            port={port}
            {...reading}
            report={report}
            chosen={day.start}
            onChoose={openDay}
          />
        )}
      </View>
      <Row>
        <Text variant="heading" style={layout.fill}>
          {localTime(day.start, zone).toFormat("cccc, LLL d")}
        </Text>
        <MyPositionButton />
        <CalendarButton days={days} day={day} zone={zone} onChoose={setDate} />
      </Row>
      {port && weekDay && (
        <DayCard
          port={port}
          grounds={grounds}
          day={weekDay}
          tides={tides ?? null}
          checkedAt={reading.checkedAt}
        />
      )}
      {isForecastDay ? (
        <>
          <CautionList cautions={cautions} />
          <WeatherCard
            where={atGrounds === place ? null : nameGrounds(grounds, port!)}
            zone={zone}
            position={position}
            day={day}
            forecast={forecast}
          />
        </>
      ) : (
        <Notice tone="info">Wind, waves and alerts show for today and the next six days.</Notice>
      )}
      <WatchCard />
      <TideCard place={place} day={day} table={tides} />
      <AlmanacCard lat={position.lat} lon={position.lon} zone={zone} day={day} />
      {isForecastDay && <OfficialCards place={place} report={report} />}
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
    <Notice tone="info" lead={isOnline ? "Not updating." : "Offline."}>
      {fetchedAt
        ? `Alerts and reports are as of ${formatDayAndClock(fetchedAt, zone)}.`
        : "Alerts and reports for this place will load as soon as they can."}
    </Notice>
  );
}
