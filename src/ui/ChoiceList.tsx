import type { Choice } from "./Chips";
import { Icon } from "./Icon";
import { List } from "./List";
import { ListRow } from "./ListRow";

export interface ChoiceListProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChoose(value: Value): void;
}

/** Rows with a check beside the chosen one. The title is only spoken. */
export function ChoiceList<Value>({ title, choices, value, onChoose }: ChoiceListProps<Value>) {
  return (
    <List role="radiogroup" aria-label={title}>
      {choices.map((choice, index) => (
        <ListRow
          key={index}
          role="radio"
          aria-checked={choice.value === value}
          title={choice.label}
          detail={choice.detail}
          icon={choice.icon}
          trailing={choice.value === value && <Icon name="check" color="accent" />}
          onPress={() => onChoose(choice.value)}
        />
      ))}
    </List>
  );
}
