import { CLOCK_FORMAT, DAY_FORMAT } from "@core/format/typedTime";
import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { DateTime } from "luxon";
import { useState } from "react";
import { Platform, View } from "react-native";
import { Button } from "./Button";
import { FieldError, FormField, type TextBinding } from "./FormField";
import { Text } from "./Text";
import { SPACE, usePalette, useThemeName } from "./theme";

const FORMATS = { date: DAY_FORMAT, time: CLOCK_FORMAT };
const ENGLISH = { locale: "en-US" };
const BLANK = "Not recorded";

interface Props {
  label: string;
  mode: keyof typeof FORMATS;
  /** Holds the day or the time of day as text, so the phone's own time zone never enters into it. */
  field: TextBinding;
}

/** The system's picker. A browser has none, so there the value is typed. */
export function DateTimeField({ label, mode, field }: Props) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { accent } = usePalette();
  const isDay = useThemeName() === "day";
  if (Platform.OS === "web") return <FormField field={field} label={label} />;

  // iOS draws its own button, and Android's picker is a dialog that opens on mounting.
  const { value } = field.state;
  const hasOwnButton = Platform.OS === "ios" && value !== "";
  const shown = value
    ? DateTime.fromFormat(value, FORMATS[mode], ENGLISH)
    : DateTime.fromObject({ hour: 12 });
  function openPicker() {
    if (Platform.OS === "ios") field.handleChange(shown.toFormat(FORMATS[mode], ENGLISH));
    else setIsDialogOpen(true);
  }

  return (
    <View style={{ gap: SPACE.xs }}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      {!hasOwnButton && (
        <Button
          kind="soft"
          label={value || BLANK}
          aria-label={`${label}: ${value || BLANK}`}
          onPress={openPicker}
        />
      )}
      {(hasOwnButton || isDialogOpen) && (
        <DateTimePicker
          mode={mode}
          is24Hour
          accentColor={accent}
          themeVariant={isDay ? "light" : "dark"}
          value={shown.toJSDate()}
          onDismiss={() => setIsDialogOpen(false)}
          onValueChange={(_event, date) => {
            setIsDialogOpen(false);
            field.handleChange(DateTime.fromJSDate(date).toFormat(FORMATS[mode], ENGLISH));
          }}
        />
      )}
      <FieldError field={field} />
    </View>
  );
}
