import { Card, Divider } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import Constants from "expo-constants";
import { router } from "expo-router";
import { Fragment } from "react";

const PAGES = [
  { icon: "alert-outline", title: "Disclaimer", path: "/disclaimer" },
  { icon: "shield-lock-outline", title: "Privacy", path: "/privacy" },
  { icon: "file-document-outline", title: "Terms", path: "/terms" },
  { icon: "book-open-outline", title: "Credits", path: "/credits" },
] as const;

export function AboutCard() {
  return (
    <Card title="About" aside={`Version ${Constants.expoConfig?.version}`}>
      {PAGES.map(({ path, ...row }, index) => (
        <Fragment key={path}>
          {index > 0 && <Divider />}
          <ListRow {...row} onPress={() => router.navigate(path)} />
        </Fragment>
      ))}
    </Card>
  );
}
