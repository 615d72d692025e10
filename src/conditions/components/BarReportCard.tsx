import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { type BarReport, CHECK_BAR, type Part } from "@core/conditions";
import { PartCard, Unavailable } from "./PartCard";

interface Props {
  name?: string;
  part: Part<BarReport>;
  zone: string;
}

export function BarReportCard({ name, part, zone }: Props) {
  return (
    <PartCard
      title="Bar report"
      subtitle={name}
      part={part}
      zone={zone}
      stamp={({ reportedAt }) => ["Reported", reportedAt]}
      advice={CHECK_BAR}
    >
      {({ status, restrictions, conditions }) => (
        <>
          {status === "restricted" && (
            <Notice tone="caution" lead="Restricted.">
              {restrictions}
            </Notice>
          )}
          {status === "unrestricted" && <Text>No restrictions at that time.</Text>}
          {status === "unknown" && <Unavailable advice={CHECK_BAR} />}
          <Text variant="small">{conditions}</Text>
        </>
      )}
    </PartCard>
  );
}
