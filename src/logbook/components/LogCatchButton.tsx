import { logCatch } from "@/logbook/logCatch";
import { Button } from "@/ui/Button";
import { SPACE } from "@/ui/theme";
import { StyleSheet } from "react-native";

export function LogCatchButton() {
  return (
    <Button kind="strong" icon="hook" label="Log catch" style={styles.button} onPress={logCatch} />
  );
}

const styles = StyleSheet.create({ button: { minHeight: 60, paddingHorizontal: SPACE.xl } });
