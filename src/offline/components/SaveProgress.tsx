import type { OfflinePack } from "@/offline/packs";
import { savePack, useAttempt } from "@/offline/saving";
import { Meter } from "@/ui/Meter";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";

export function SaveProgress({ pack }: { pack: OfflinePack }) {
  const attempt = useAttempt(pack.id);
  if (attempt?.failure !== undefined) {
    return (
      <Notice tone="error" action={{ label: "Try again", onPress: () => savePack(pack) }}>
        {attempt.failure}
      </Notice>
    );
  }
  if (attempt?.share === undefined) {
    if (!pack.isUnfinished) return null;
    return (
      <Notice tone="caution" lead="Not finished.">
        It carries on when the signal is back.
      </Notice>
    );
  }
  return (
    <>
      <Text variant="small" color="muted">{`Saving… ${Math.round(attempt.share * 100)}%`}</Text>
      <Meter label="Saving for offshore" share={attempt.share} />
    </>
  );
}
