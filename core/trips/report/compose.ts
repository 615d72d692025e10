import { uniq } from "es-toolkit/array";
import type { Report } from "../../records";
import { factsByName, type FactSheet, sectionsToDraft } from "./factSheet";
import { cautionBlock, gapLine } from "./markdown";
import { PLACEHOLDER, type ReportDraft } from "./screening";

type Contents = Omit<Report, "id" | "userId" | "tripId" | "edition" | "generatedAt" | "full">;

/** Writes the values into a draft that has no faults, and adds what is never left to the model. */
export function composeReport(draft: ReportDraft, sheet: FactSheet): Contents {
  const sections: Report["sections"] = {
    conditions: "",
    waterStructure: null,
    whereToWork: null,
    safety: null,
  };
  for (const section of sheet.sections) {
    const { id, cautions, missing } = section;
    const prose = sectionsToDraft(sheet).includes(section) ? [fillIn(draft[id]!, sheet)] : [];
    sections[id] = [...cautions.map(cautionBlock), ...prose, ...missing.map(gapLine)].join("\n\n");
  }

  const { keyCautions, fuelL, highlights, origins } = sheet;
  const sourcesUsed = uniq(origins.map(({ source }) => source));
  const dataTimes = uniq(origins.flatMap(({ time }) => time ?? [])).sort((a, b) => a - b);
  return { sections, keyCautions, fuelL, highlights, origins, sourcesUsed, dataTimes };
}

function fillIn(text: string, sheet: FactSheet): string {
  const facts = factsByName(sheet);
  const filled = text.trim().replace(PLACEHOLDER, (_, name) => facts.get(name)!.markdown);
  // A fact that is a sentence brings its own period.
  return filled.replace(/([^.])\.\.(?!\.)/g, "$1.");
}
