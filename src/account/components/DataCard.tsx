import { Card } from "@/ui/Card";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { router } from "expo-router";

const SHEETS = [
  { icon: "export-variant", title: "Export everything", path: "/export-everything" },
  { icon: "tray-arrow-down", title: "Import everything", path: "/import-everything" },
  { icon: "table", title: "Import a log", path: "/import-log" },
] as const;

export function DataCard() {
  return (
    <Card title="Your data">
      <List>
        {SHEETS.map(({ path, ...row }) => (
          <ListRow key={path} {...row} onPress={() => router.navigate(path)} />
        ))}
      </List>
    </Card>
  );
}
