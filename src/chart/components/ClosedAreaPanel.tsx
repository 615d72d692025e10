import { MapPanel } from "@/map/components/MapPanel";
import { openPanel } from "@/map/panels";
import { accountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { CLOSED_AREAS, type ClosedArea } from "@core/chart";
import { upperFirst } from "es-toolkit/string";
import { View } from "react-native";

const CLOSED_AREA_PANEL = "Closed area";

const selection = accountState<{ id: string | null }>(() => ({ id: null }));

export function ClosedAreaPanel() {
  const area = useShownClosedArea();
  if (!area) return null;
  const sources = { Rule: area.citation, "Date of this text": upperFirst(area.textDate) };
  return (
    <MapPanel
      name={CLOSED_AREA_PANEL}
      title={area.name}
      subtitle={`${upperFirst(area.kind)} · ${area.state}`}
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

export function showClosedArea({ id }: ClosedArea): void {
  selection.id = id;
  openPanel(CLOSED_AREA_PANEL);
}

function useShownClosedArea(): ClosedArea | undefined {
  return useStore(selection, ({ id }) => CLOSED_AREAS.find((area) => area.id === id));
}
