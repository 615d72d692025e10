import { useBoat } from "@/preferences/boat";
import { syncNow, useLoadState } from "@/sync";
import { EmptyState, Loading } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { BoatForm } from "./BoatForm";

export function BoatSheet() {
  const boat = useBoat();
  const loadState = useLoadState();
  if (boat || loadState === "loaded") return <BoatForm boat={boat} />;
  return (
    <Screen kind="sheet" title="Your boat">
      {loadState === "loading" ? (
        <Loading label="Opening your boat" />
      ) : (
        <EmptyState
          icon="ferry"
          title="Your boat could not be read"
          action={{ label: "Try again", onPress: () => void syncNow() }}
        />
      )}
    </Screen>
  );
}
