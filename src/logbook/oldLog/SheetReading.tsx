import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Chips } from "@/ui/Chips";
import { ChoiceDialog } from "@/ui/ChoiceDialog";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { quoted } from "@core/exchange/refusals";
import type { OldLog, SheetQuestion } from "@core/saved/oldLog";
import { type ReactNode, useState } from "react";

const MAX_CHIPS = 5;
const NAMES_SHOWN = { first: 8, more: 50 };

interface Answering {
  onAnswer(key: string, value: string): void;
}
type QuestionProps = Answering & { question: SheetQuestion };

const labelOfAnswer = ({ choices, answer }: SheetQuestion) =>
  choices.find(({ value }) => value === answer)?.label;

export function QuestionCard({ question, onAnswer }: QuestionProps) {
  return (
    <Card
      title={question.text}
      icon={question.answer ? "check-circle-outline" : "help-circle-outline"}
    >
      {question.choices.length > MAX_CHIPS ? (
        <AnswerRow
          question={question}
          title={labelOfAnswer(question) ?? "Choose"}
          onAnswer={onAnswer}
        />
      ) : (
        <AnswerChips question={question} onAnswer={onAnswer} />
      )}
    </Card>
  );
}

/** How each column was read, with its first cell. A tap corrects it. */
export function ColumnsCard({ columns, onAnswer }: Answering & Pick<OldLog, "columns">) {
  return (
    <Card title="Columns" aside="Tap to correct">
      <List>
        {columns.map(({ heading, example: { written, read }, role, format }) => (
          <AnswerRow
            key={role.key}
            question={role}
            title={`${heading} → ${labelOfAnswer(role)}`}
            detail={written === read ? quoted(written) : `${quoted(written)} is ${read}`}
            onAnswer={onAnswer}
          >
            {format && (
              <>
                <Text variant="smallStrong">{format.text}</Text>
                <AnswerChips question={format} onAnswer={onAnswer} />
              </>
            )}
          </AnswerRow>
        ))}
      </List>
    </Card>
  );
}

export function SpeciesNamesCard({ species, onAnswer }: Answering & Pick<OldLog, "species">) {
  const [shown, setShown] = useState(NAMES_SHOWN.first);
  if (species.length === 0) return null;
  return (
    <Card title="Fish" aside="Tap to correct">
      <List>
        {species.slice(0, shown).map((name) => (
          <AnswerRow
            key={name.key}
            question={name}
            title={`${name.text} → ${labelOfAnswer(name)}`}
            onAnswer={onAnswer}
          />
        ))}
      </List>
      {species.length > shown && (
        <Button kind="plain" label="Show more" onPress={() => setShown(shown + NAMES_SHOWN.more)} />
      )}
    </Card>
  );
}

function AnswerChips({ question: { key, text, choices, answer }, onAnswer }: QuestionProps) {
  return (
    <Chips
      label={text}
      choices={choices}
      value={answer ?? null}
      onChange={(value) => onAnswer(key, value)}
    />
  );
}

type RowProps = QuestionProps & { title: string; detail?: string; children?: ReactNode };

/** A row that opens its question's choices, with `children` above them. */
function AnswerRow({ question, onAnswer, children, ...row }: RowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...row} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceDialog
          title={question.text}
          choices={question.choices}
          value={question.answer ?? null}
          onChoose={(value) => onAnswer(question.key, value)}
          onClose={() => setIsOpen(false)}
        >
          {children}
        </ChoiceDialog>
      )}
    </>
  );
}
