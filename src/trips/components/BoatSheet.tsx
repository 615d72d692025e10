import { withAccount } from "@/access/signInGate";
import { SIGN_IN_FOR_BOAT, useBoat } from "@/preferences/boat";
import { useAccount } from "@/services/session";
import { syncNow, useLoadState } from "@/sync";
import { EmptyState, Loading } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { BoatForm } from "./BoatForm";

export function BoatSheet() {
  const account = useAccount();
  const boat = useBoat();
  const loadState = useLoadState();
  if (account && (boat || loadState === "loaded")) return <BoatForm boat={boat} />;
  const reload = () => withAccount(SIGN_IN_FOR_BOAT, syncNow);
  return (
    <Screen kind="sheet" title="Your boat">
      {loadState === "loading" ? (
        <Loading label="Opening your boat" />
      ) : (
        <EmptyState
          icon="ferry"
          title={account ? "Your boat could not be read" : "Your boat is kept with your account"}
          action={{ label: account ? "Try again" : "Sign in", onPress: reload }}
        />
      )}
    </Screen>
  );
}
