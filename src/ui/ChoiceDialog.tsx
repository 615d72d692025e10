import type { ReactNode } from "react";
import { View } from "react-native";
import type { Choice } from "./Chips";
import { Dialog } from "./Dialog";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

interface Props<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChoose(value: Value): void;
  onClose(): void;
  /** Shown above the list, such as a search field. */
  children?: ReactNode;
}

/** One choice among many. Choosing closes it. */
export function ChoiceDialog<Value>({
  title,
  choices,
  value,
  onChoose,
  onClose,
  children,
}: Props<Value>) {
  return (
    <Dialog title={title} onClose={onClose}>
      {children}
      <View role="radiogroup" aria-label={title}>
        {choices.map((choice) => (
          <ListRow
            key={`${choice.label} ${choice.detail}`}
            role="radio"
            aria-checked={choice.value === value}
            title={choice.label}
            detail={choice.detail}
            icon={choice.icon}
            trailing={choice.value === value && <Icon name="check" color="accent" />}
            onPress={() => {
              onClose();
              onChoose(choice.value);
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}
