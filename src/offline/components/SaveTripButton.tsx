import { describeStaleParts, nameScores } from "@/offline/inventory";
import { speciesOf, usePacks } from "@/offline/packs";
import { saveTrip, useAttempt } from "@/offline/saving";
import { useSituation } from "@/offline/staleness";
import { useRecord } from "@/sync";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { Notice } from "@/ui/Notice";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { router } from "expo-router";
import { SaveProgress } from "./SaveProgress";

/**
 * The button that saves a trip's pack. The download's progress replaces it, and then the result.
 */
export function SaveTripButton({ tripId }: { tripId: string }) {
  const trip = useRecord("trips", tripId);
  const pack = usePacks().find(({ id }) => id === tripId);
  const isSaving = useAttempt(tripId)?.share !== undefined;
  const situation = useSituation();

  if (trip?.status !== "charted") return null;
  if (!pack)
    return (
      <Button
        icon="cloud-download-outline"
        label="Save for offshore"
        onPress={() => saveTrip(trip)}
      />
    );
  if (pack.isUnfinished || isSaving) return <SaveProgress pack={pack} />;

  const showPacks = { label: "See what is aboard", onPress: () => router.push("/offshore") };
  const stale = describeStaleParts(pack, situation);
  if (stale !== null) {
    return (
      <Notice tone="caution" lead="Out of date or missing:" action={showPacks}>
        {`${stale}.`}
      </Notice>
    );
  }
  const speciesIds = situation.isPro ? [] : speciesOf(pack, situation);
  return (
    <>
      <Row role="status">
        <Icon name="check-circle" color="good" />
        <Text variant="bodyStrong" color="good">
          Saved
        </Text>
        <Button kind="soft" style={layout.fill} {...showPacks} />
      </Row>
      {speciesIds.length > 0 && (
        <Text variant="small" color="muted">
          {`${nameScores(pack, speciesIds)} is aboard.`}
        </Text>
      )}
    </>
  );
}
