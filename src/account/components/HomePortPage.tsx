import { PortDialog } from "@/chart/components/PortDialog";
import { chooseHomePort } from "@/preferences";
import { useIsFetchingSettings } from "@/preferences/settings";
import { useIsOnline } from "@/services/connection";
import { Button } from "@/ui/Button";
import { Loading } from "@/ui/EmptyState";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { portById } from "@core/chart";
import { useState } from "react";

const MAIN_PORTS = [
  "neah-bay-wa",
  "westport-wa",
  "ilwaco-wa",
  "garibaldi-or",
  "newport-or",
  "charleston-or",
].flatMap((id) => portById(id) ?? []);

export function HomePortPage() {
  const [isSearching, setIsSearching] = useState(false);
  const isOnline = useIsOnline();
  const isFetching = useIsFetchingSettings();

  // An account that has been used before brings its home port along.
  if (isFetching && isOnline && !isSearching) return <Loading label="Loading your account" />;
  return (
    <Screen
      kind="page"
      title="Your home port"
      footer={
        <Button
          kind="soft"
          icon="magnify"
          label="Find another port"
          onPress={() => setIsSearching(true)}
        />
      }
    >
      <Text color="muted">
        The chart, tides and trips start here. You can change it under Account.
      </Text>
      <ListCard>
        {MAIN_PORTS.map(({ id, name, state, aliases }) => (
          <ListRow
            key={id}
            icon="anchor"
            title={`${name}, ${state}`}
            detail={aliases[0]}
            onPress={() => chooseHomePort(id)}
          />
        ))}
      </ListCard>
      {isSearching && (
        <PortDialog
          title="Home port"
          value={null}
          onChoose={chooseHomePort}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Screen>
  );
}
