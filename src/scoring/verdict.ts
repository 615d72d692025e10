import type { ColorRole } from "@/ui/palettes";
import type { ScoreSummary } from "@core/scoring/fishScore";
import type { Species } from "@core/species";

const GRADES: { from: number; word: string; color: ColorRole }[] = [
  { from: 80, word: "Strong", color: "good" },
  { from: 60, word: "Good", color: "good" },
  { from: 40, word: "Fair", color: "cautionMark" },
  { from: 0, word: "Poor", color: "cautionMark" },
];

const gradeOf = (score: number) => GRADES.find(({ from }) => score >= from)!;

export function headlineOf({ score, doubt }: ScoreSummary, species: Species): string {
  if (score === null) return "Insufficient data";
  return doubt ?? `${gradeOf(score).word} ${species.name.toLowerCase()} water`;
}

/** A score's color, which is gray wherever the number should not be trusted. */
export function colorOf({ score, doubt }: ScoreSummary): ColorRole {
  return score === null || doubt !== null ? "outline" : gradeOf(score).color;
}
