import { findBoat } from "@/chart/myLocation";
import { choosePoint } from "@/conditions/hooks/usePlace";
import { explainError } from "@/services/api";
import { IconButton } from "@/ui/Button";
import { showToast } from "@/ui/Toast";
import { useMutation } from "@tanstack/react-query";

export function MyPositionButton() {
  const search = useMutation({
    mutationFn: () => findBoat(),
    onSuccess: (fix) => fix && choosePoint(fix),
    onError: (error) => showToast(explainError(error)),
  });
  return (
    <IconButton
      kind="soft"
      label="Conditions at my position"
      icon="crosshairs-gps"
      aria-busy={search.isPending}
      disabled={search.isPending}
      onPress={() => search.mutate()}
    />
  );
}
