import { useAccount } from "@/services/session";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { IconBadge } from "@/ui/IconBadge";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import { router } from "expo-router";
import { View } from "react-native";

export function IdentityCard() {
  const account = useAccount();

  return (
    <Card style={{ gap: SPACE.md }}>
      <Row gap="md">
        <IconBadge icon={account ? "account" : "account-outline"} size="medium" />
        <View style={layout.fill}>
          <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {account ? (account.email ?? "Your account") : "Guest"}
          </Text>
          <Text variant="small" color="muted">
            {account ? "Signed in" : "Sign in to save catches, waypoints and trips."}
          </Text>
        </View>
      </Row>
      {!account && <Button label="Sign in" onPress={() => router.navigate("/sign-in")} />}
    </Card>
  );
}
