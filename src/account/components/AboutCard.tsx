import { Card } from "@/ui/Card";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import Constants from "expo-constants";
import { router } from "expo-router";

const PAGES = [
  { icon: "alert-outline", title: "Disclaimer", path: "/disclaimer" },
  { icon: "shield-lock-outline", title: "Privacy", path: "/privacy" },
  { icon: "file-document-outline", title: "Terms", path: "/terms" },
  { icon: "book-open-outline", title: "Credits", path: "/credits" },
] as const;

export function AboutCard() {
  return (
    <Card title="About" aside={`Version ${Constants.expoConfig?.version}`}>
      <List>
        {PAGES.map(({ path, ...row }) => (
          <ListRow key={path} {...row} onPress={() => router.navigate(path)} />
        ))}
      </List>
    </Card>
  );
}
