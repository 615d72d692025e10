import { ageReport, missingDataCaution, officialCautions, UNAVAILABLE } from "@core/conditions";
import { formatAgo, localDay } from "@core/time";
import { adviseOnBar, knownPort, nameBar } from "@core/trips/planner";
import { buoyFigure, describeBarReport } from "@core/trips/planner/barOutlook";
import { compact } from "es-toolkit/array";
import { say } from "../replies";
import type { Answerer } from "./sources";

/** "Is the bar open?": the Coast Guard's last word and the nearest buoy. The answer is never a yes. */
export const answerBar: Answerer = async (_, sources) => {
  const { request, boat, units, now } = sources;
  const port = knownPort(request.portId);
  const fetched = await sources.marineReportAlong(port, [port.entrance]);
  const report = fetched && ageReport(fetched, now);
  const part = report?.bar ?? UNAVAILABLE;
  const word = part.status !== "unavailable" && part.data.status !== "unknown" && part.data;
  const { lead, text } = describeBarReport(part, boat?.lengthM);
  const buoy = buoyFigure(report, port, units, now);

  function summarize(): string {
    if (!port.hasBar) return `${port.name} has no bar, and so no Coast Guard bar report.`;
    if (!port.bar) return `I get no Coast Guard bar report for ${port.name}. ${adviseOnBar(port)}`;
    if (!word) return `I have no word on the ${nameBar(port)}.`;
    const age = formatAgo(now - word.reportedAt);
    return `The Coast Guard reported on the ${nameBar(port)} ${age}. ${lead} ${text} It can change at any time, so ask them before you cross.`;
  }

  return {
    ...say(summarize()),
    rows: compact([
      word && word.conditions && { label: "The Coast Guard saw", text: `“${word.conditions}”` },
      buoy && { label: buoy.label, text: `${buoy.figure} ${buoy.unit}` },
    ]),
    cautions: compact([
      ...officialCautions(report, {
        span: { start: now, end: localDay(now, port.timeZone).end },
        now,
        zone: port.timeZone,
      }),
      !buoy && missingDataCaution("Buoy", "There is no wave reading nearby."),
    ]),
  };
};
