import { useAccount } from "@/services/session";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles } from "@/ui/theme";
import { router } from "expo-router";
import { View } from "react-native";

export function IdentityCard() {
  const account = useAccount();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <View style={styles.avatar}>
          <Icon name={account ? "account" : "account-outline"} color="accent" size={28} />
        </View>
        <View style={layout.fill}>
          <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {account ? (account.email ?? "Your account") : "Guest"}
          </Text>
          <Text variant="small" color="muted">
            {account ? "Signed in" : "Sign in to save catches, spots and trips."}
          </Text>
        </View>
      </Row>
      {!account && <Button label="Sign in" onPress={() => router.navigate("/sign-in")} />}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.md },
  avatar: { padding: SPACE.md, borderRadius: RADIUS.round, backgroundColor: palette.accentSoft },
}));
