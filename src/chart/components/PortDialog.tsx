import { useHomePort } from "@/preferences/ports";
import { ChoiceDialog } from "@/ui/ChoiceDialog";
import { Text } from "@/ui/Text";
import { type Port, portById, searchPorts, suggestedPorts } from "@core/chart";
import { useState } from "react";

const MOST_SHOWN = 40;

interface Props {
  title: string;
  /** The id of the port that is chosen now. */
  value: string | null;
  onChoose(portId: string): void;
  onClose(): void;
}

export function PortDialog(props: Props) {
  const [search, setSearch] = useState("");
  const home = useHomePort();
  const ports = search.trim()
    ? searchPorts(search)
    : suggestedPorts(portById(props.value ?? home.id) ?? home);
  return (
    <ChoiceDialog
      {...props}
      choices={ports.slice(0, MOST_SHOWN).map(asChoice)}
      search={{ label: "Search ports", value: search, onChange: setSearch }}
    >
      {ports.length === 0 && (
        <Text color="muted">No port matches. Try a nearby harbor, or a state such as OR.</Text>
      )}
    </ChoiceDialog>
  );
}

function asChoice({ id, name, state, aliases }: Port) {
  return { value: id, label: `${name}, ${state}`, detail: aliases.join(" · ") || undefined };
}
