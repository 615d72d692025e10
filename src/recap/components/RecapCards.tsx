import { PhotoGrid } from "@/logbook/components/PhotoGallery";
import { describeBestLure, describeOutcomes } from "@/recap/wording";
import { BreakdownCard } from "@/season/components/BreakdownCard";
import { useRecord } from "@/sync";
import { OtherTextCards } from "@/sync/components/OtherTextCards";
import { RejectionNotice } from "@/sync/components/SyncNotice";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { isSpotEntry, nameSpecies } from "@core/logbook";
import type { DayLog } from "@core/logbook/dayLog";
import type { Recap } from "@core/logbook/recap";
import { router } from "expo-router";
import { useState } from "react";

/** How many photos show at first. Another phone's are downloaded as they are shown. */
const FIRST_PHOTOS = 6;

/** The water and the lure that gave the most or, on a day with no fish, the water that was tried. */
export function WhatPaidCard({ recap }: { recap: Recap }) {
  const lure = describeBestLure(recap);
  if (recap.temperatures.bins.length === 0) {
    return (
      lure && (
        <Card title="The lure that paid">
          <Text>{lure}</Text>
        </Card>
      )
    );
  }
  const title = recap.fishCount > 0 ? "The water that paid" : "The water you tried";
  return (
    <BreakdownCard title={title} breakdown={recap.temperatures}>
      {lure}
    </BreakdownCard>
  );
}

export function SpeciesCard({ recap: { species } }: { recap: Recap }) {
  if (species.length === 0) {
    return (
      <Card title="No fish">
        <Text color="muted">The day still counts in your season.</Text>
      </Card>
    );
  }
  return (
    <Card title="Kept and released">
      <List>
        {species.map((one) => (
          <ListRow
            key={one.name ?? ""}
            title={nameSpecies(one)}
            detail={describeOutcomes(one)}
            trailing={<Text variant="figure">{one.count}</Text>}
          />
        ))}
      </List>
    </Card>
  );
}

export function DayPhotosCard({ log }: { log: DayLog }) {
  const [showsAll, setShowsAll] = useState(false);
  const photos = log.entries
    .filter(isSpotEntry)
    .reverse()
    .flatMap(({ kind, record }) =>
      (record.photos ?? []).map((name) => ({ kind, id: record.id, name })),
    );
  if (photos.length === 0) return null;
  const shown = showsAll ? photos : photos.slice(0, FIRST_PHOTOS);
  return (
    <Card title="Photos">
      <PhotoGrid photos={shown} />
      {shown.length < photos.length && (
        <Button
          kind="plain"
          label={`Show all ${photos.length}`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

export function DayNotesCard({ day }: { day: string }) {
  const record = useRecord("days", day);
  const { crew, note } = record ?? {};
  return (
    <>
      <Card title="Crew and notes">
        {crew !== undefined && <ListRow icon="account-multiple-outline" title={crew} />}
        {note !== undefined && <Text selectable>{note}</Text>}
        <Button
          kind="soft"
          label={`${(crew ?? note) ? "Edit" : "Add"} crew, notes and fuel`}
          onPress={() => router.navigate(`/recap/${day}/edit`)}
        />
      </Card>
      {record && <RejectionNotice record={record} />}
      {record && <OtherTextCards kind="days" record={record} />}
    </>
  );
}
