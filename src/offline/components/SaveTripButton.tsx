import { usePacks } from "@/offline/packs";
import { saveTrip } from "@/offline/saving";
import { useRecord } from "@/sync";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { MAX_TEXT_SCALE, Text } from "@/ui/Text";
import { router } from "expo-router";
import { SaveProgress } from "./SaveProgress";

/** The button, then the progress, then the result. */
export function SaveTripButton({ tripId }: { tripId: string }) {
  const trip = useRecord("trips", tripId);
  const pack = usePacks().find(({ id }) => id === tripId);

  if (trip?.status !== "charted") return null;
  if (!pack)
    return (
      <Button
        icon="cloud-download-outline"
        label="Save for offshore"
        onPress={() => saveTrip(trip)}
      />
    );
  if (pack.isUnfinished) return <SaveProgress pack={pack} />;
  return (
    <Row role="status">
      <Icon name="check-circle" color="good" />
      <Text variant="bodyStrong" color="good" maxFontSizeMultiplier={MAX_TEXT_SCALE.floating}>
        Saved
      </Text>
      <Button
        kind="soft"
        label="See what is aboard"
        style={layout.fill}
        onPress={() => router.push("/offshore")}
      />
    </Row>
  );
}
