import { useUnits } from "@/preferences";
import { useHomePort } from "@/preferences/ports";
import { explainError } from "@/services/api";
import { type Stored, updateRecord, useRecord } from "@/sync";
import { useRecordForm } from "@/sync/useRecordForm";
import { RecordingCard } from "@/tracks/components/RecordingCard";
import { TrackGaps } from "@/tracks/components/TrackGaps";
import { useTrackPoints } from "@/tracks/hooks/useTrackPoints";
import { hideTrack, showTrack, useShownTracks } from "@/tracks/shownTracks";
import { formatTrackStart } from "@/tracks/wording";
import { Card } from "@/ui/Card";
import { Loading } from "@/ui/EmptyState";
import { Figure } from "@/ui/Figure";
import { FormField } from "@/ui/FormField";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { usePalette } from "@/ui/theme";
import { showToast } from "@/ui/Toast";
import { measure, MISSING } from "@core/format/units";
import { trackSchema } from "@core/records";
import { formatDuration } from "@core/time";
import { fastestLegKt } from "@core/tracks";
import { tripTitle } from "@core/trips/planner";
import { router } from "expo-router";
import { useMemo, useState } from "react";
import { MarkSheet } from "./MarkSheet";
import { Sketch } from "./Sketch";

const formSchema = trackSchema.pick({ name: true });
const showError = (error: unknown) => showToast(explainError(error));

export function TrackSheet({ track }: { track: Stored<"tracks"> }) {
  const { id, startedAt, endedAt, isUntimed } = track;
  const units = useUnits();
  const { strong } = usePalette();
  const { points, live, error, refetch } = useTrackPoints(track);
  const topSpeed = useMemo(() => points && fastestLegKt(points), [points]);
  const trip = useRecord("trips", track.tripId);
  const isShown = useShownTracks().some((shown) => shown.id === id);
  const { timeZone } = useHomePort();
  const [original] = useState(track);
  const { form, saving } = useRecordForm({
    initialTexts: { name: original.name },
    schema: formSchema,
    save: ({ edited }) => updateRecord("tracks", id, edited, original),
  });

  const until = isUntimed ? null : (endedAt ?? points?.at(-1)?.t);
  const time = until
    ? { figure: formatDuration(until - startedAt, "figure"), unit: "h" }
    : { figure: MISSING };

  const links = (
    <>
      {points && points.length > 0 && (
        <ListRow
          icon="map-outline"
          title="Show on map"
          onPress={() => showTrack(track, points).catch(showError)}
        />
      )}
      {isShown && !live && (
        <ListRow
          icon="eye-off-outline"
          title="Hide from map"
          trailing={null}
          onPress={() => hideTrack(track).catch(showError)}
        />
      )}
      {trip && (
        <ListRow
          icon="map-marker-path"
          title={tripTitle(trip)}
          onPress={() => router.navigate(`/trip/${trip.id}`)}
        />
      )}
    </>
  );

  return (
    <MarkSheet
      mark={{ kind: "tracks", record: track }}
      links={links}
      saving={saving}
      isLocked={live !== null}
    >
      {live && <RecordingCard />}
      <Card>
        {!points && !error && <Loading label="Opening the track" />}
        {error && (
          <Notice tone="error" action={{ label: "Try again", onPress: refetch }}>
            The track’s points could not be read.
          </Notice>
        )}
        {points && points.length > 0 && <Sketch shape="track" points={points} color={strong} />}
        <Text variant="small" color="muted">
          {formatTrackStart(track, timeZone)}
        </Text>
        <Row wrap>
          <Figure label="Distance" figure={(live ?? track).distanceNm.toFixed(1)} unit="nm" />
          <Figure label="Time" {...time} />
          <Figure label="Top speed" {...measure("speedKt", topSpeed, units)} />
        </Row>
        {points && !live && <TrackGaps track={track} points={points} />}
      </Card>
      <Card>
        <form.Field name="name">{(field) => <FormField field={field} label="Name" />}</form.Field>
      </Card>
    </MarkSheet>
  );
}
