import { SECTION_IDS } from "@/reports/sections";
import { Divider } from "@/ui/Card";
import { Figure } from "@/ui/Figure";
import { Row } from "@/ui/Row";
import type { Report } from "@core/records";
import { formatDayAndClock } from "@core/time";
import { Prose } from "./Prose";
import { SectionCard } from "./SectionCard";

export function Sections({ report, zone }: { report: Report; zone: string }) {
  // The cautions speak of "2 h ago", which holds only for the time of writing.
  const asOf = `As of ${formatDayAndClock(report.generatedAt, zone)}`;
  return SECTION_IDS.map((id) => {
    const markdown = report.sections[id];
    if (markdown === null) return null;
    return (
      <SectionCard key={id} id={id} aside={id === "safety" ? asOf : undefined}>
        {id === "conditions" && (
          <>
            <Row wrap>
              {report.highlights.map((highlight) => (
                <Figure key={highlight.label} {...highlight} />
              ))}
            </Row>
            <Divider />
          </>
        )}
        <Prose markdown={markdown} />
      </SectionCard>
    );
  });
}
