import { useUnits } from "@/preferences";
import { useIsOnReturnClock } from "@/trips/underWay";
import { Card } from "@/ui/Card";
import { Figure } from "@/ui/Figure";
import type { Action } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { describeLineLimit } from "@core/chart";
import { formatMeasure, MISSING } from "@core/format/units";
import { isConfirmed, type Trip } from "@core/records";
import { formatDayAndClock, formatDuration } from "@core/time";
import {
  formatTripTime,
  knownPort,
  lastCheckedAt,
  portRegion,
  speciesList,
} from "@core/trips/planner";
import { turnWord } from "@core/trips/planner/limitWording";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { DayTimeline } from "./DayTimeline";
import { EbbSidePicker } from "./EbbSidePicker";
import { RankedCautions } from "./RankedCautions";
import { TurnNotice } from "./TurnNotice";

interface Props extends Pick<ViewProps, "onLayout"> {
  title: string;
  trip: Trip;
  /** Offered beside the time to turn for home. */
  alternative?: Action;
  /** Under the cautions. */
  children?: ReactNode;
}

/** What decides a trip: when to turn, the hours of fishing, the day's timeline and the cautions. */
export function TripCard({ title, trip, alternative, children, onLayout }: Props) {
  const port = knownPort(trip.originPortId);
  const leaving = formatDayAndClock(trip.departure, port.timeZone);
  const stops = trip.stops.some(({ isOwn }) => isOwn) ? "Suggested stops" : "Stops";
  return (
    <Card role="region" aria-label={title} onLayout={onLayout}>
      <View>
        <Text variant="heading">{title}</Text>
        <Text variant="small" color="muted">
          {[speciesList(trip.speciesIds, portRegion(port.id)), port.name, leaving].join(" · ")}
        </Text>
        {trip.lineLimit && (
          <Text variant="smallStrong" color="legalLine">
            {`${stops} are ${describeLineLimit(trip.lineLimit)}. The regulation governs.`}
          </Text>
        )}
      </View>
      <Headline trip={trip} />
      <TurnNotice trip={trip} action={alternative} />
      {trip.fishingMs > 0 && <DayTimeline trip={trip} />}
      <EbbSidePicker trip={trip} />
      <RankedCautions cautions={trip.cautions} />
      {isConfirmed(trip) && (
        <Text variant="small" color="muted">
          Conditions last checked {formatDayAndClock(lastCheckedAt(trip), port.timeZone)}
        </Text>
      )}
      {children}
    </Card>
  );
}

function Headline({ trip }: { trip: Trip }) {
  const units = useUnits();
  const { turnForHome, fishingMs, runHome, fuelL, cruiseKt } = trip;
  const isOnClock = useIsOnReturnClock(trip);
  return (
    <Row wrap>
      {!isOnClock && (
        <Figure
          isLarge
          label={`Turn ${turnWord(turnForHome)}`}
          figure={fishingMs > 0 ? formatTripTime(trip, turnForHome.time) : MISSING}
        />
      )}
      <Figure isLarge label="Fishing" figure={formatDuration(fishingMs, "figure")} unit="h" />
      <View>
        <Text variant="small" color="muted">
          <Text variant="smallFigure">
            {formatMeasure("distanceNm", runHome.distanceNm, units)}
          </Text>
          {" out"}
        </Text>
        {fuelL === null ? (
          <Text
            variant="small"
            color="muted"
          >{`at ${formatMeasure("speedKt", cruiseKt, units)}`}</Text>
        ) : (
          <Text variant="small" color="muted">
            <Text variant="smallFigure">{formatMeasure("fuelL", fuelL, units)}</Text>
            {" fuel"}
          </Text>
        )}
      </View>
    </Row>
  );
}
