import { signOut } from "@/services/session";
import { useUnsyncedCount } from "@/sync";
import { useRecordingId } from "@/tracks/recording";
import { useHasUnsentEdits } from "@/trips/unsentEdits";
import { confirm } from "@/ui/Confirm";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { showToast } from "@/ui/Toast";
import { router } from "expo-router";

function whatStays(unsynced: number): string {
  if (unsynced === 0) return "Your records stay with your account.";
  return unsynced === 1
    ? "1 record has not synced yet. It stays on this phone, hidden from other accounts, until you are back."
    : `${unsynced} records have not synced yet. They stay on this phone, hidden from other accounts, until you are back.`;
}

export function LeaveCard() {
  const unsynced = useUnsyncedCount();
  const whatEnds = useRecordingId() ? "The track being recorded will end. " : "";
  const whatIsLost = useHasUnsentEdits() ? "A trip’s unsent changes will be lost. " : "";

  async function askToSignOut() {
    const message = `${whatEnds}${whatIsLost}${whatStays(unsynced)} Signing in again needs a signal.`;
    if (!(await confirm({ title: "Sign out?", message, confirmLabel: "Sign out" }))) return;
    signOut();
    showToast("Signed out");
  }

  return (
    <ListCard>
      <ListRow icon="logout" title="Sign out" trailing={null} onPress={askToSignOut} />

      <ListRow
        icon="delete-outline"
        color="danger"
        title="Delete account"
        onPress={() => router.navigate("/delete-account")}
      />
    </ListCard>
  );
}
