import { Card, Divider } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import Constants from "expo-constants";
import { router } from "expo-router";

export function AboutCard() {
  return (
    <Card title="About" aside={`Version ${Constants.expoConfig?.version}`}>
      <ListRow
        icon="alert-outline"
        title="Disclaimer"
        onPress={() => router.navigate("/disclaimer")}
      />
      <Divider />
      <ListRow
        icon="shield-lock-outline"
        title="Privacy"
        onPress={() => router.navigate("/privacy")}
      />
      <Divider />
      <ListRow
        icon="file-document-outline"
        title="Terms"
        onPress={() => router.navigate("/terms")}
      />
      <Divider />
      <ListRow
        icon="book-open-outline"
        title="Credits"
        onPress={() => router.navigate("/credits")}
      />
    </Card>
  );
}
