import { startWaterMatch } from "@/layers/waterMatch/reference";
import { editHrefOf, headingOf } from "@/logbook/looks";
import { useSyncMarks } from "@/logbook/unsentPhotos";
import { explainError } from "@/services/api";
import { deleteRecord } from "@/sync";
import { OtherTextCards } from "@/sync/components/OtherTextCards";
import { SyncBadge } from "@/sync/components/SyncBadge";
import { RejectionNotice } from "@/sync/components/SyncNotice";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { confirm } from "@/ui/Confirm";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { layout, Row } from "@/ui/Row";
import { closeSheet, Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";
import { type SpotEntry, waterOf } from "@core/logbook";
import { hasPosition } from "@core/records";
import { formatClock, formatDate } from "@core/time";
import { router } from "expo-router";
import { FishCard, PlaceCard, SnapshotCard } from "./DetailCards";
import { PhotoGallery } from "./PhotoGallery";
import { UnsentPhotosNotice } from "./UnsentPhotosNotice";

export function LogDetail({ entry }: { entry: SpotEntry }) {
  const { record, time, zone } = entry;
  const clock =
    "isUntimed" in record && record.isUntimed ? "Time not recorded" : formatClock(time, zone);
  const actions = (
    <Row>
      <Button kind="danger" label="Delete" style={layout.fill} onPress={() => void remove(entry)} />
      <Button label="Edit" style={layout.fill} onPress={() => router.navigate(editHrefOf(entry))} />
    </Row>
  );

  return (
    <Screen kind="sheet" title={headingOf(entry).title} footer={actions}>
      <Row spread wrap>
        <Text variant="small" color="muted">{`${formatDate(time, zone)} · ${clock}`}</Text>
        <SyncBadge record={useSyncMarks(record)} />
      </Row>
      <RejectionNotice record={record} />
      <PhotoGallery owner={{ kind: entry.kind, id: record.id }} names={record.photos} />
      <UnsentPhotosNotice record={record} />
      {entry.kind === "catches" && <FishCard record={entry.record} />}
      {record.note !== undefined && (
        <Card title="Note">
          <Text selectable>{record.note}</Text>
        </Card>
      )}
      <OtherTextCards kind={entry.kind} record={record} />
      <SnapshotCard record={record}>
        {hasPosition(record) && (
          <Button
            kind="soft"
            icon="water-check-outline"
            label="Find this water today"
            onPress={() => startWaterMatch(waterOf(record)) && router.dismissTo("/")}
          />
        )}
      </SnapshotCard>
      {hasPosition(record) ? (
        <PlaceCard record={record} />
      ) : (
        <ListCard>
          <ListRow
            icon="map-marker-off-outline"
            title="Position not recorded"
            detail="Add one to see this catch on the map"
            onPress={() => router.navigate(editHrefOf(entry))}
          />
        </ListCard>
      )}
    </Screen>
  );
}

async function remove({ kind, record }: SpotEntry) {
  const isSure = await confirm({
    title: kind === "catches" ? "Delete this catch?" : "Delete this observation?",
    message: "It will be removed from all your phones, with its photos. This cannot be undone.",
    confirmLabel: kind === "catches" ? "Delete catch" : "Delete observation",
    destructive: true,
  });
  if (!isSure) return;
  closeSheet();
  await deleteRecord(kind, record.id).catch((error) => showToast(explainError(error)));
}
