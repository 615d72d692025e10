import type { ImportState } from "@/saved/hooks/useImport";
import type { StepProgress } from "@/saved/hooks/useSteppedJob";
import { explainImportError } from "@/saved/importing";
import type { ImportedIds } from "@/saved/importUndo";
import { Button } from "@/ui/Button";
import { Meter } from "@/ui/Meter";
import { Notice } from "@/ui/Notice";
import { layout, Row } from "@/ui/Row";
import { closeSheet } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import type { ReactNode } from "react";

interface Props {
  state: ImportState;
  /** What the plan adds, such as "3 marks". */
  amount: string;
  isEmpty: boolean;
  /** What the user must do before the import can start. */
  obstacle?: string;
  onAnother(): void;
  /** Further actions, for when the import is done. */
  children?: ReactNode;
}

/** The footer of an import's preview: before, during and after the save. */
export function ImportFooter({ state, amount, isEmpty, obstacle, onAnother, children }: Props) {
  const { planning, saving, undoing, plan, savedIds } = state;
  const error = undoing.error ?? saving.error ?? planning.error;
  const failure = error && <Notice tone="error">{explainImportError(error)}</Notice>;
  if (saving.isPending) return <JobProgress label="Importing" {...state.progress} />;
  if (savedIds) {
    return (
      <>
        {failure ?? <Notice tone="good" lead={`${amount} imported.`} />}
        <UndoImportButton label="Undo import" ids={savedIds} state={state} />
        {children}
        <Button label="Done" onPress={closeSheet} />
      </>
    );
  }
  return (
    <>
      {failure}
      {plan && isEmpty && !obstacle ? (
        <Notice tone="good" lead="Nothing new.">
          Everything in this file is already saved.
        </Notice>
      ) : (
        plan &&
        (obstacle ? (
          <Notice tone="info" lead={`${obstacle}.`} />
        ) : (
          <Button
            label={`Import ${amount}`}
            busy={planning.isFetching}
            onPress={() => saving.mutate()}
          />
        ))
      )}
      <Button kind="plain" label="Choose another file" onPress={onAnother} />
    </>
  );
}

interface UndoProps {
  label: string;
  ids: ImportedIds;
  state: ImportState;
}

export function UndoImportButton({ label, ids, state: { undoing } }: UndoProps) {
  if (Object.values(ids).every(({ length }) => length === 0)) return null;
  return (
    <Button
      kind="plain"
      icon="undo"
      label={label}
      busy={undoing.isPending}
      onPress={() => undoing.mutate(ids)}
    />
  );
}

export function JobProgress({ label, share, onCancel }: { label: string } & StepProgress) {
  return (
    <>
      <Meter label={label} share={share} />
      <Row>
        <Text
          variant="bodyStrong"
          style={layout.fill}
        >{`${label}, ${Math.round(share * 100)}%`}</Text>
        <Button kind="soft" label="Cancel" onPress={onCancel} />
      </Row>
    </>
  );
}
