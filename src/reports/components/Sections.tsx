import { CautionList } from "@/conditions/components/CautionList";
import { SECTION_IDS } from "@/reports/sections";
import { Divider } from "@/ui/Card";
import { Figure } from "@/ui/Figure";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import type { Report } from "@core/records";
import { formatDayAndClock } from "@core/time";
import { Prose } from "./Prose";
import { SectionCard } from "./SectionCard";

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
