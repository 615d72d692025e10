import { usePacks } from "@/offline/packs";
import { ListRow } from "@/ui/ListRow";
import { router } from "expo-router";

export function AboardRow() {
  const [newest, ...others] = usePacks();
  const more = others.length > 0 ? ` and ${others.length} more` : "";
  return (
    <ListRow
      icon="cloud-download-outline"
      title="Saved for offshore"
      detail={newest ? newest.title + more : "Nothing aboard yet"}
      onPress={() => router.push("/offshore")}
    />
  );
}
