import { CautionList } from "@/conditions/components/CautionList";
import { Card, Divider } from "@/ui/Card";
import { Figure } from "@/ui/Figure";
import type { IconName } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import type { Report, SectionId } from "@core/records";
import { formatDayAndClock } from "@core/time";
import { keysOf } from "@core/util/collections";
import type { ReactNode } from "react";
import { Prose } from "./Prose";

const SECTIONS: Record<SectionId, { title: string; icon: IconName }> = {
  conditions: { title: "Conditions", icon: "weather-windy" },
  waterStructure: { title: "Water and structure", icon: "waves" },
  whereToWork: { title: "Where to work", icon: "map-marker-radius-outline" },
  safety: { title: "Safety", icon: "lifebuoy" },
};

export const SECTION_IDS = keysOf(SECTIONS);

export function Sections({ report, zone }: { report: Report; zone: string }) {
  // A caution may speak of "2 h ago", which holds only for the time of writing.
  const asOf = `As of ${formatDayAndClock(report.generatedAt, zone)}`;
  return (
    <>
      <CautionList cautions={report.keyCautions} />
      <Text variant="small" color="muted">
        {`${asOf}. The Conditions tab has the latest forecast and alerts.`}
      </Text>
      {SECTION_IDS.map((id) => {
        const markdown = report.sections[id];
        if (markdown === null) return null;
        return (
          <SectionCard key={id} id={id} aside={id === "safety" ? asOf : undefined}>
            {id === "conditions" && <Highlights report={report} />}
            <Prose markdown={markdown} />
          </SectionCard>
        );
      })}
    </>
  );
}

function Highlights({ report }: { report: Report }) {
  return (
    <>
      <Row wrap>
        {report.highlights.map((highlight) => (
          <Figure key={highlight.label} {...highlight} />
        ))}
      </Row>
      <Divider />
    </>
  );
}

interface SectionProps {
  id: SectionId;
  aside?: string;
  children: ReactNode;
}

export function SectionCard({ id, aside, children }: SectionProps) {
  const { title, icon } = SECTIONS[id];
  return (
    <Card
      role="region"
      aria-label={title}
      title={title}
      icon={icon}
      aside={aside}
      style={{ gap: SPACE.md }}
    >
      {children}
    </Card>
  );
}
