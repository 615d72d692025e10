import { leaveWelcome } from "@/access/onboarding";
import { Button } from "@/ui/Button";
import { Messages } from "@/ui/Messages";
import { layout } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { MAX_CONTENT_WIDTH, RADIUS, SPACE, themedStyles } from "@/ui/theme";
import { router, useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ProviderButtons } from "./ProviderButtons";
import { SeamPicture } from "./SeamPicture";

export function WelcomePage() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView bounces={false} contentContainerStyle={layout.grow}>
      {useIsFocused() && <StatusBar style="light" />}
      <View style={styles.picture}>
        <SeamPicture />
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + SPACE.md }]}>
        <View style={styles.column}>
          <Text variant="title" style={layout.centerText}>
            Blueseam
          </Text>
          <Text color="muted" style={styles.promise}>
            Find the break. Plan the run.{"\n"}Log what worked.
          </Text>
          <Button
            icon="email-outline"
            label="Continue with email"
            onPress={() => router.navigate("/sign-in")}
          />
          <ProviderButtons />
          <Button kind="plain" label="Continue as guest" onPress={leaveWelcome} />
        </View>
      </View>
      <Messages />
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  picture: { flexGrow: 1, minHeight: 180, marginBottom: -RADIUS.panel },
  panel: {
    padding: SPACE.xl,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: palette.surface,
  },
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", gap: SPACE.sm },
  promise: { textAlign: "center", marginBottom: SPACE.sm },
}));
