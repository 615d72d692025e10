import { showMyLocation } from "@/chart/myLocation";
import { IconButton } from "@/ui/Button";
import { showToast } from "@/ui/Toast";
import { useMutation } from "@tanstack/react-query";

export function MyLocationButton() {
  const { mutate, isPending } = useMutation({
    mutationFn: showMyLocation,
    onError: () => showToast("Your position could not be read. Try again."),
  });
  return (
    <IconButton
      kind="floating"
      label="My location"
      icon={isPending ? "crosshairs-question" : "crosshairs-gps"}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => mutate()}
    />
  );
}
