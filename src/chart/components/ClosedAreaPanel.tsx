import { CLOSED_AREA_PANEL, useShownClosedArea } from "@/chart/closedAreas";
import { MapPanel } from "@/map/components/MapPanel";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { View } from "react-native";

const capitalize = (text: string) => text[0].toUpperCase() + text.slice(1);

export function ClosedAreaPanel() {
  const area = useShownClosedArea();
  if (!area) return null;
  const sources = { Rule: area.citation, "Date of this text": capitalize(area.textDate) };
  return (
    <MapPanel
      name={CLOSED_AREA_PANEL}
      title={area.name}
      subtitle={`${capitalize(area.kind)} · ${area.state}`}
    >
      <Text>{area.rule}</Text>
      {Object.entries(sources).map(([heading, text]) => (
        <View key={heading}>
          <Text variant="smallStrong">{heading}</Text>
          <Text variant="small" color="muted">
            {text}
          </Text>
        </View>
      ))}
      <Notice tone="caution" lead="This chart does not show every closure.">
        Rules, seasons and depth limits change. Check the current regulations before you fish.
      </Notice>
    </MapPanel>
  );
}
