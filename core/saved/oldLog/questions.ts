/** Something in a sheet that can be read in more than one way. */
export interface SheetQuestion {
  key: string;
  text: string;
  choices: { value: string; label: string; detail?: string }[];
  /** The angler's choice, or else what the sheet shows. Nothing is imported while one is missing. */
  answer?: string;
  /** Whether the sheet shows the answer, so that the angler only needs a way to correct it. */
  isEvident: boolean;
}

/** The angler's choices, by their questions' keys. */
export type SheetAnswers = Partial<Record<string, string>>;

type Asked = Omit<SheetQuestion, "answer" | "isEvident">;
/** Raises a question, and gives its answer. Until it has one, the preview goes by its first choice. */
export type Ask = (question: Asked, evident?: string) => string;

export function collectQuestions(answers: SheetAnswers) {
  const questions = new Map<string, SheetQuestion>();
  const ask: Ask = (question, evident) => {
    const chosen = question.choices.find(({ value }) => value === answers[question.key]);
    const answer = chosen?.value ?? evident;
    if (!questions.has(question.key)) {
      questions.set(question.key, { ...question, answer, isEvident: evident !== undefined });
    }
    return answer ?? question.choices[0].value;
  };
  return { ask, questions };
}
