import { startWaterMatch } from "@/layers/waterMatch/reference";
import { formatDayTitle } from "@/logbook/looks";
import { SeaPicture } from "@/picture/components/SeaPicture";
import { useUnits } from "@/preferences";
import { drawDayMap } from "@/recap/dayMap";
import type { ShownRecap } from "@/recap/hooks/useRecap";
import { describeWaterSource, explainFigures, headlineFigures } from "@/recap/wording";
import { useNow } from "@/services/useNow";
import { Button, IconButton } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Figure } from "@/ui/Figure";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { useThemeName } from "@/ui/theme";
import { isWithinHistory } from "@core/logbook/snapshot";
import { segmentsOf } from "@core/tracks";
import { router } from "expo-router";
import { BitesCard } from "./BitesCard";
import { OvernightNotices } from "./OvernightNotices";
import { DayNotesCard, DayPhotosCard, SpeciesCard, WhatPaidCard } from "./RecapCards";

export function RecapSheet({ log, recap, map }: ShownRecap) {
  const units = useUnits();
  const theme = useThemeName();
  const now = useNow();
  const { reference } = recap;
  const share = (
    <IconButton
      icon="export-variant"
      label="Share"
      onPress={() => router.navigate(`/recap/${log.day}/share`)}
    />
  );
  const findWater = reference ? (
    <Button
      label="Find this water today"
      onPress={() => startWaterMatch(reference) && router.dismissTo("/")}
    />
  ) : undefined;

  return (
    <Screen kind="sheet" title={formatDayTitle(log.day, now)} actions={share} footer={findWater}>
      {map && <SeaPicture label="Map of the day" area={map.area} {...drawDayMap(map, theme)} />}
      <Card>
        <Row wrap gap="md">
          {headlineFigures(recap, units).map((figure, index) => (
            <Figure key={index} {...figure} />
          ))}
        </Row>
        <Text variant="small" color="muted">
          {explainFigures(recap, segmentsOf(map?.line ?? []).length > log.tracks.length)}
        </Text>
      </Card>
      <OvernightNotices log={log} />
      {recap.bites.length > 0 && <BitesCard bites={recap.bites} />}
      <WhatPaidCard recap={recap} />
      <SpeciesCard recap={recap} />
      <DayPhotosCard log={log} />
      <DayNotesCard day={log.day} />
      {map && (
        <Text variant="small" color="muted">
          {map.plannedRoute.length > 0 && "The dashed line is the planned route. "}
          {map.water
            ? describeWaterSource(map.water, log.zone)
            : isWithinHistory(log.span.start, now)
              ? "No sea temperature yet. It is looked up when there is a signal."
              : "No sea temperature was kept for this day."}
        </Text>
      )}
    </Screen>
  );
}
