import { choosePoint } from "@/conditions/hooks/usePlace";
import { allowPosition, recentFix } from "@/map/position";
import { IconButton } from "@/ui/Button";

export function MyPositionButton() {
  return (
    <IconButton
      label="Conditions at my position"
      icon="crosshairs-gps"
      onPress={async () => {
        await allowPosition();
        const fix = recentFix();
        if (fix) choosePoint(fix);
      }}
    />
  );
}
