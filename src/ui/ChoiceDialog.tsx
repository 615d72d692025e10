import type { ComponentProps, ReactNode } from "react";
import { ChoiceList, type ChoiceListProps } from "./ChoiceList";
import { Dialog } from "./Dialog";
import { SearchField } from "./SearchField";

interface Props<Value> extends ChoiceListProps<Value> {
  onClose(): void;
  search?: ComponentProps<typeof SearchField>;
  /** Shown above the list. */
  children?: ReactNode;
}

/** One choice among many. Choosing closes it. */
export function ChoiceDialog<Value>({
  onChoose,
  onClose,
  search,
  children,
  ...list
}: Props<Value>) {
  function choose(value: Value) {
    onClose();
    onChoose(value);
  }

  return (
    <Dialog title={list.title} onClose={onClose} search={search && <SearchField {...search} />}>
      {children}
      <ChoiceList {...list} onChoose={choose} />
    </Dialog>
  );
}
