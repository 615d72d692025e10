import { summarize } from "@/offline/inventory";
import { usePacks } from "@/offline/packs";
import { saveTrip } from "@/offline/saving";
import { useNow } from "@/services/useNow";
import { useRecord } from "@/sync";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { router } from "expo-router";
import { SaveProgress } from "./SaveProgress";

/** The button, then the progress, then the result. */
export function SaveTripButton({ tripId }: { tripId: string }) {
  const trip = useRecord("trips", tripId);
  const pack = usePacks().find(({ id }) => id === tripId);
  const now = useNow();
  if (trip?.status !== "charted") return null;
  if (!pack)
    return (
      <Button
        icon="cloud-download-outline"
        label="Save for offshore"
        onPress={() => saveTrip(trip)}
      />
    );
  return (
    <>
      <SaveProgress pack={pack} />
      {!pack.isUnfinished && (
        <Notice
          tone="good"
          lead="Saved for offshore."
          action={{ label: "See what is aboard", onPress: () => router.push("/offshore") }}
        >
          {summarize(pack, now)}
        </Notice>
      )}
    </>
  );
}
