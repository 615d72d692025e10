import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import type { Report } from "@core/records";
import { formatDayAndClock } from "@core/time";
import { View } from "react-native";

const TITLE = "Reports for this trip";

interface Props {
  editions: readonly Report[];
  shown: Report;
  zone: string;
  onChoose(id: string): void;
}

export function EditionList({ editions, shown, zone, onChoose }: Props) {
  return (
    <Card title={TITLE}>
      <View role="radiogroup" aria-label={TITLE}>
        {editions.map(({ id, full, generatedAt }) => (
          <ListRow
            key={id}
            role="radio"
            aria-checked={id === shown.id}
            title={full ? "Full report" : "Summary"}
            detail={formatDayAndClock(generatedAt, zone)}
            trailing={id === shown.id && <Icon name="check" color="accent" />}
            onPress={() => onChoose(id)}
          />
        ))}
      </View>
    </Card>
  );
}
