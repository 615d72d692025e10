import { Card } from "@/ui/Card";
import { ChoiceList } from "@/ui/ChoiceList";
import type { Report } from "@core/records";
import { formatDayAndClock } from "@core/time";

const TITLE = "Reports for this trip";

interface Props {
  editions: readonly Report[];
  shown: Report;
  zone: string;
  onChoose(id: string): void;
}

export function ReportHistory({ editions, shown, zone, onChoose }: Props) {
  const choices = editions.map(({ id, full, generatedAt }) => ({
    value: id,
    label: full ? "Full report" : "Summary",
    detail: formatDayAndClock(generatedAt, zone),
  }));
  return (
    <Card title={TITLE}>
      <ChoiceList title={TITLE} choices={choices} value={shown.id} onChoose={onChoose} />
    </Card>
  );
}
