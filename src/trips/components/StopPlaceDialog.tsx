import { PositionField } from "@/chart/components/PositionField";
import { useVantage } from "@/preferences/vantage";
import { usePlaceChoices } from "@/trips/hooks/usePlaceChoices";
import { Button } from "@/ui/Button";
import { ChoiceDialog } from "@/ui/ChoiceDialog";
import { Dialog } from "@/ui/Dialog";
import { Text } from "@/ui/Text";
import type { LatLon } from "@core/geo";
import { positionFieldSchema } from "@core/position";
import type { NamedPlace } from "@core/trips/planner";
import { revalidateLogic, useForm } from "@tanstack/react-form";
import { useState } from "react";
import { z } from "zod";

interface Props {
  title: string;
  /** The nearest places to this are listed first. */
  near: LatLon;
  onChoose(place: NamedPlace): void;
  onClose(): void;
}

/** The choice of a stop's place: a waypoint, a named ground or a typed position. */
export function StopPlaceDialog({ near, ...props }: Props) {
  const [isTyping, setIsTyping] = useState(false);
  const [search, setSearch] = useState("");
  const choices = usePlaceChoices(near, search);
  if (isTyping) return <PositionDialog {...props} />;
  return (
    <ChoiceDialog
      value={null}
      choices={choices}
      search={{ label: "Waypoint or ground", value: search, onChange: setSearch }}
      {...props}
    >
      <Button kind="soft" label="Type a position" onPress={() => setIsTyping(true)} />
      <Text variant="small" color="muted">
        {choices.length > 0
          ? "Nearest to the stops first"
          : "No waypoint or ground in reach matches."}
      </Text>
    </ChoiceDialog>
  );
}

function PositionDialog({ title, onChoose, onClose }: Omit<Props, "near">) {
  const schema = z.object({ position: positionFieldSchema(useVantage()) });
  const form = useForm({
    defaultValues: { position: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit({ value }) {
      onClose();
      onChoose({ ...schema.parse(value).position, name: null });
    },
  });
  return (
    <Dialog title={title} onClose={onClose}>
      <form.Field name="position">{(field) => <PositionField field={field} />}</form.Field>
      <Button label="Use this position" onPress={() => void form.handleSubmit()} />
    </Dialog>
  );
}
