import { MapPanel } from "@/map/components/MapPanel";
import { closePanel, openPanel, useOpenPanel } from "@/map/panels";
import { useMapTaps } from "@/map/taps";
import {
  addCorner,
  cancelDraft,
  saveDraft,
  undoReshape,
  useZoneDraft,
  ZONE_PANEL,
  type ZoneDraft,
} from "@/saved/zoneDraft";
import { explainError } from "@/services/api";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { crossesItself, describeOutline } from "@core/saved";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

export function ZonePanel() {
  const draft = useZoneDraft();
  const panel = useOpenPanel();
  // Another panel may cover a drawing for a while, and a sign-out may take it away.
  useEffect(() => {
    if (draft && panel === null) openPanel(ZONE_PANEL);
    if (!draft && panel === ZONE_PANEL) closePanel();
  }, [draft, panel]);
  return draft && panel === ZONE_PANEL && <Drawing draft={draft} />;
}

function Drawing({ draft }: { draft: ZoneDraft }) {
  const { zone, corners, history } = draft;
  const { mutate, isPending, error } = useMutation({ mutationFn: saveDraft });
  const isCrossed = useMemo(() => crossesItself(corners), [corners]);
  const isClosed = corners.length >= 3;
  useMapTaps(addCorner);

  const buttons = (
    <Row>
      <Button
        kind="soft"
        icon="undo"
        label="Undo"
        disabled={history.length === 0}
        style={layout.fill}
        onPress={undoReshape}
      />
      <Button
        label="Save zone"
        disabled={!isClosed}
        busy={isPending}
        style={layout.fill}
        onPress={() => mutate(draft)}
      />
    </Row>
  );
  const progress = isClosed ? describeOutline(corners) : "Mark at least three corners";

  return (
    <MapPanel
      name={ZONE_PANEL}
      title={zone?.name ?? "New zone"}
      subtitle={
        isCrossed ? (
          <Text variant="smallStrong" color="caution">
            The outline crosses itself
          </Text>
        ) : (
          progress
        )
      }
      footer={buttons}
      onClose={cancelDraft}
    >
      <Text variant="small" color="muted">
        Tap to add or remove a corner. Hold and drag to move one.
      </Text>
      {error && <Notice tone="error">{explainError(error)}</Notice>}
    </MapPanel>
  );
}
