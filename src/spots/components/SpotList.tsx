import type { Freshness } from "@/ocean/reading";
import { useDownloadAdvice } from "@/ocean/useDownloadAdvice";
import { useUnits } from "@/preferences";
import { MyWaterLabel } from "@/scoring/components/MyWaterLabel";
import { selectPoint } from "@/scoring/selectedPoint";
import { explainError } from "@/services/api";
import { markSpots } from "@/spots/panels";
import { GoButton } from "@/steering/components/GoButton";
import { StopBadge } from "@/trips/components/StopBadge";
import { Loading } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE, TOUCH } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import {
  formatRating,
  type ListedSpot,
  type Ranking,
  type FoundSpots,
  spotTitle,
} from "@core/trips/spots";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

/** The rating from which water is colored as good. */
const GOOD_FROM = 60;

/** For each reason that a list can be empty, what to say and what to do next. */
export type EmptyWording = Record<NonNullable<FoundSpots["cause"]>, { lead: string; text: string }>;

interface Props {
  search: UseQueryResult<FoundSpots & Freshness>;
  ranking: Ranking;
  whenEmpty: EmptyWording;
  /** A spot's range and bearing. */
  wayTo(spot: ListedSpot, index: number): string;
  /** A line across the foot of a spot's row. */
  noteOn?(spot: ListedSpot): string;
}

/** The numbered spots of a search, each with its rating and a Go button. It marks them on the map too. */
export function SpotList({
  search: { data, error, refetch },
  ranking,
  whenEmpty,
  wayTo,
  noteOn,
}: Props) {
  const spots = data?.spots;
  const advice = useDownloadAdvice();
  useEffect(() => spots && markSpots(spots), [spots]);

  if (error) {
    const action = { label: "Try again", onPress: () => void refetch() };
    return (
      <Notice tone="error" lead="The search failed." action={action}>
        {explainError(error)}
      </Notice>
    );
  }
  if (!data) return <Loading label="Searching the water" />;
  if (data.cause) {
    const { lead, text } = whenEmpty[data.cause];
    return (
      <Notice tone="info" lead={lead}>
        {(data.cause === "no data" && data.isBehind && advice) || text}
      </Notice>
    );
  }
  return (
    <>
      {ranking.species.isMyWater && !ranking.like && <MyWaterLabel />}
      <View role="list" style={styles.list}>
        {data.spots.map((spot, index) => (
          <SpotRow
            key={index}
            number={index + 1}
            spot={spot}
            ranking={ranking}
            way={wayTo(spot, index)}
            note={noteOn?.(spot)}
          />
        ))}
      </View>
    </>
  );
}

interface RowProps {
  number: number;
  spot: ListedSpot;
  ranking: Ranking;
  way: string;
  note?: string;
}

function SpotRow({ number, spot, ranking, way, note }: RowProps) {
  const title = spotTitle(spot, ranking.species, useUnits());
  return (
    <View role="listitem">
      <Row>
        <Touchable
          accessibilityHint={spot.reason}
          style={styles.facts}
          onPress={() => selectPoint(spot)}
        >
          <StopBadge isSpot number={number} />
          <View style={layout.fill}>
            <Text variant="smallStrong">{title}</Text>
            <Text variant="small" color="muted">
              {way}
            </Text>
          </View>
          <Text variant="bodyStrong" color={spot.low >= GOOD_FROM ? "good" : "caution"}>
            {formatRating(spot, ranking)}
          </Text>
        </Touchable>
        <GoButton target={{ lat: spot.lat, lon: spot.lon, name: spot.label }} style={styles.go} />
      </Row>
      {note !== undefined && (
        <Text variant="small" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  go: { minHeight: 48, paddingHorizontal: SPACE.md },
  note: { paddingLeft: 38 },
  facts: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: TOUCH.least,
  },
});
