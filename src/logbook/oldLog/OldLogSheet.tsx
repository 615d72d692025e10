import { ChooseFileSheet } from "@/saved/components/ChooseFileSheet";
import { useChosenFile } from "@/saved/hooks/useFileReading";
import { ImportFooter, UndoImportButton } from "@/saved/components/ImportFooter";
import { useImport } from "@/saved/hooks/useImport";
import { createRecords, updateRecord } from "@/sync";
import { Loading } from "@/ui/EmptyState";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { MAX_FILE_MB } from "@core/exchange";
import { counted } from "@core/format/units";
import { MAX_LOG_ROWS, plannedLogIds, saveLogImport, type SheetAnswers } from "@core/saved/oldLog";
import { useState } from "react";
import { type LogFile, openLogFile } from "./importing";
import { describeDrafts, OldLogLeftovers, OldLogSummary } from "./OldLogSummary";
import { ColumnsCard, QuestionCard, SpeciesNamesCard } from "./SheetReading";

const TITLE = "Import a log";

export function OldLogSheet() {
  const { file, clear, ...choosing } = useChosenFile(openLogFile);
  if (file) return <OldLogPreview file={file} onAnother={clear} />;
  return (
    <ChooseFileSheet title={TITLE} {...choosing}>
      <ListCard>
        <ListRow
          icon="table"
          title="Your own spreadsheet"
          detail="Excel or CSV, in any units. A date and a fish are enough"
        />
        <ListRow
          icon="book-open-outline"
          title="A Blueseam logbook"
          detail="The CSV that the Logbook exports"
        />
      </ListCard>
      <Text variant="small" color="muted">
        {`Up to ${MAX_FILE_MB} MB and ${counted(MAX_LOG_ROWS, "row")}. You see how each column was read before anything is saved, and nothing is added twice. What your log does not say stays blank.`}
      </Text>
    </ChooseFileSheet>
  );
}

function OldLogPreview({ file, onAnother }: { file: LogFile; onAnother(): void }) {
  const [answers, setAnswers] = useState<SheetAnswers>({});
  const state = useImport({
    fileName: file.name,
    choices: answers,
    plan: (beforeStep) => file.plan(answers, beforeStep),
    idsOf: (planned) => plannedLogIds(planned),
    save: (planned, beforeStep) =>
      saveLogImport(planned, { create: createRecords, update: updateRecord }, beforeStep),
  });
  const { plan, isOpen } = state;
  const onAnswer = (key: string, value: string) =>
    setAnswers((given) => ({ ...given, [key]: value }));

  const amount = plan ? describeDrafts(plan) : "";
  const openCount = plan?.log.questions.filter(({ answer }) => !answer).length ?? 0;
  const ifUnreadable = plan && describeDrafts(plan.log) === "" ? "No row can be read" : undefined;
  const footer = (
    <ImportFooter
      state={state}
      amount={amount || "Nothing"}
      isEmpty={amount === ""}
      obstacle={openCount > 0 ? `Answer ${counted(openCount, "question")} first` : ifUnreadable}
      onAnother={onAnother}
    />
  );

  return (
    <Screen kind="sheet" title={TITLE} footer={footer}>
      {state.planning.isPending && <Loading label="Reading your log" />}
      {isOpen &&
        plan?.log.questions.map((question) => (
          <QuestionCard
            key={question.key}
            question={{ ...question, answer: answers[question.key] }}
            onAnswer={onAnswer}
          />
        ))}
      {plan && <OldLogSummary fileName={file.name} plan={plan} />}
      {isOpen && plan && (
        <>
          <UndoImportButton
            label="Undo the earlier import"
            ids={plan.importedBefore}
            state={state}
          />
          <ColumnsCard columns={plan.log.columns} onAnswer={onAnswer} />
          <SpeciesNamesCard species={plan.log.species} onAnswer={onAnswer} />
        </>
      )}
      {plan && <OldLogLeftovers log={plan.log} plan={plan} />}
    </Screen>
  );
}
