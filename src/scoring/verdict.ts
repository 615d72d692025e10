import type { ColorRole } from "@/ui/palettes";
import { NO_SCORE, type ScoreSummary } from "@core/scoring/fishScore";
import type { Species } from "@core/species";

const GRADES: { from: number; word: string; color: ColorRole }[] = [
  { from: 80, word: "Strong", color: "good" },
  { from: 60, word: "Good", color: "good" },
  { from: 40, word: "Fair", color: "cautionMark" },
  { from: 0, word: "Poor", color: "cautionMark" },
];

const gradeOf = (score: number) => GRADES.find(({ from }) => score >= from)!;

/** A score's verdict, by its low end, or the reason that it is gray. */
export function headlineOf({ lowScore, doubt }: ScoreSummary, species: Species): string {
  if (lowScore === null) return NO_SCORE;
  return doubt ?? `${gradeOf(lowScore).word} ${species.name.toLowerCase()} water`;
}

/** A score's color, which is gray wherever the number should not be trusted. */
export function colorOf({ lowScore, doubt }: ScoreSummary): ColorRole {
  return lowScore === null || doubt !== null ? "outline" : gradeOf(lowScore).color;
}

const BASES: Record<Species["basis"], string> = {
  surveyed: "Fitted to survey catches",
  unsurveyed: "By depth and relief alone, not fitted here",
  fitted: "Temperature fitted to catches",
  chance: "Temperature says little of catches here",
  checked: "Rule of thumb, checked against catches",
  rule: "Rule of thumb",
};

/** Which fish a species' score is for, and where it comes from. */
export function describeBasis({ basis, detail }: Species): string {
  return detail ? `${detail} · ${BASES[basis]}` : BASES[basis];
}
