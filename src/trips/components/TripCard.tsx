import { CautionList } from "@/conditions/components/CautionList";
import { useUnits } from "@/preferences";
import { Card } from "@/ui/Card";
import { Figure } from "@/ui/Figure";
import type { Action } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { describeLineLimit } from "@core/chart";
import { measure } from "@core/format/units";
import { isConfirmed, type Trip } from "@core/records";
import { formatDayAndClock } from "@core/time";
import { formatHours, knownPort, lastCheckedAt, speciesList } from "@core/trips/planner";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StopList } from "./StopList";
import { TurnNotice } from "./TurnNotice";

interface Props {
  title: string;
  trip: Trip;
  /** Offered beside the time to turn for home. */
  alternative?: Action;
  /** Under the cautions. */
  children?: ReactNode;
}

export function TripCard({ title, trip, alternative, children }: Props) {
  const units = useUnits();
  const port = knownPort(trip.originPortId);
  const { runHome, fuelL } = trip;
  const leaving = formatDayAndClock(trip.departure, port.timeZone);
  return (
    <Card role="region" aria-label={title}>
      <View>
        <Text variant="heading">{title}</Text>
        <Text variant="small" color="muted">
          {[speciesList(trip.speciesIds), port.name, leaving].join(" · ")}
        </Text>
        {trip.lineLimit && (
          <Text variant="smallStrong" color="legalLine">
            {`Stops are ${describeLineLimit(trip.lineLimit)}. The regulation governs.`}
          </Text>
        )}
      </View>
      <Row wrap>
        <Figure label="Each way" {...measure("distanceNm", runHome.distanceNm, units)} />
        <Figure label="Run" figure={formatHours(runHome.end - runHome.start)} unit="h" />
        {fuelL === null ? (
          <Figure label="Assuming" {...measure("speedKt", trip.cruiseKt, units)} />
        ) : (
          <Figure label="Fuel" {...measure("fuelL", fuelL, units)} />
        )}
      </Row>
      <StopList trip={trip} />
      <CautionList cautions={trip.cautions} />
      <TurnNotice trip={trip} action={alternative} />
      {isConfirmed(trip) && (
        <Text variant="small" color="muted">
          Conditions last checked {formatDayAndClock(lastCheckedAt(trip), port.timeZone)}
        </Text>
      )}
      {children}
    </Card>
  );
}
