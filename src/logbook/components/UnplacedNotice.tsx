import { useUnplaced } from "@/logbook/unplaced";
import { Notice } from "@/ui/Notice";
import { countCatches } from "@core/logbook";
import { router } from "expo-router";

const PLACE = { label: "Place on the map", onPress: () => router.navigate("/") };

export function UnplacedNotice() {
  const { length } = useUnplaced();
  if (length === 0) return null;
  return (
    <Notice tone="caution" lead={`${countCatches(length)} with no position yet.`} action={PLACE} />
  );
}
