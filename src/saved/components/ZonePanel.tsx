import { MapPanel } from "@/map/components/MapPanel";
import { closePanel, openPanel, useOpenPanel } from "@/map/panels";
import { useMapTaps } from "@/map/taps";
import {
  addCorner,
  cancelDraft,
  OUTLINE_PROBLEMS,
  outlineProblem,
  saveDraft,
  undoReshape,
  untangleDraft,
  useZoneDraft,
  ZONE_PANEL,
  type ZoneDraft,
} from "@/saved/zoneDraft";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { layout, Row } from "@/ui/Row";
import { MAX_TEXT_SCALE, Text } from "@/ui/Text";
import { describeOutline } from "@core/saved";
import { useEffect, useMemo } from "react";

export function ZonePanel() {
  const draft = useZoneDraft();
  const panel = useOpenPanel();
  // Another panel may cover a drawing for a while, and a sign-out may take it away.
  useEffect(() => {
    if (draft && panel === null) openPanel(ZONE_PANEL);
    if (!draft && panel === ZONE_PANEL) closePanel();
  }, [draft, panel]);
  return draft && panel === ZONE_PANEL && <DraftPanel draft={draft} />;
}

function DraftPanel({ draft }: { draft: ZoneDraft }) {
  const { zone, corners, history, isSaving, failure } = draft;
  const problem = useMemo(() => outlineProblem(corners), [corners]);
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
      {problem === "crossed" ? (
        <Button label="Untangle" style={layout.fill} onPress={untangleDraft} />
      ) : (
        <Button
          label="Save zone"
          disabled={problem !== null}
          busy={isSaving}
          style={layout.fill}
          onPress={saveDraft}
        />
      )}
    </Row>
  );
  const progress = problem ? OUTLINE_PROBLEMS[problem] : describeOutline(corners);

  return (
    <MapPanel
      name={ZONE_PANEL}
      title={zone?.name ?? "New zone"}
      subtitle={
        problem === "crossed" ? (
          <Text variant="smallStrong" color="caution">
            {progress}
          </Text>
        ) : (
          progress
        )
      }
      footer={buttons}
      onClose={cancelDraft}
    >
      <Text variant="small" color="muted" maxFontSizeMultiplier={MAX_TEXT_SCALE.floating}>
        Tap to add or remove a corner. Hold and drag to move one.
        {!zone && " Tap the first corner to finish."}
      </Text>
      {failure && <Notice tone="error">{failure}</Notice>}
    </MapPanel>
  );
}
