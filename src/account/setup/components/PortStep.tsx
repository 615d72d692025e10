import { returnToWelcome } from "@/access/onboarding";
import { answerPort } from "@/account/setup/steps";
import { FoundPorts, RegionPorts, RegionRows } from "@/chart/components/PortLists";
import { useIsFetchingSettings } from "@/preferences/settings";
import { useIsOnline } from "@/services/connection";
import { useAccount } from "@/services/session";
import { Card } from "@/ui/Card";
import { Loading } from "@/ui/EmptyState";
import { ListCard } from "@/ui/List";
import { SearchField } from "@/ui/SearchField";
import { Text } from "@/ui/Text";
import { useIsShort } from "@/ui/theme";
import type { Port } from "@core/chart";
import { nearestRegion, type Region } from "@core/geo/regions";
import { useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { CoastPicture } from "./CoastPicture";
import { StepPage } from "./StepPage";

/** The choice of a port, by region or by name. `port` is the one answered before a step back. */
export function PortStep({ port }: { port?: Port }) {
  const [{ region, search }, setShown] = useState({
    region: port && nearestRegion(port),
    search: "",
  });
  const scroller = useRef<ScrollView>(null);
  const isGuest = useAccount() === null;
  const isShort = useIsShort();
  const isOnline = useIsOnline();

  // An account that has been used before brings its home port along.
  if (useIsFetchingSettings() && isOnline && !search)
    return <Loading label="Loading your account" />;

  function show(opened?: Region, typed = "") {
    setShown({ region: opened, search: typed });
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  const choice = { value: port?.id ?? null, onChoose: answerPort };
  const leave = isGuest ? returnToWelcome : undefined;
  return (
    <StepPage
      step="port"
      title="Your home port"
      search={
        <SearchField label="Search ports" value={search} onChange={(text) => show(region, text)} />
      }
      scrollRef={scroller}
      onBack={region || search ? () => show() : leave}
    >
      {search.trim() ? (
        <Card>
          <FoundPorts search={search} {...choice} />
        </Card>
      ) : (
        <>
          {!region && <Text color="muted">The map, tides and trips start here.</Text>}
          {!isShort && <CoastPicture region={region} />}
          {region ? (
            <Card>
              <RegionPorts region={region} {...choice} />
            </Card>
          ) : (
            <ListCard>
              <RegionRows onOpen={show} />
            </ListCard>
          )}
        </>
      )}
    </StepPage>
  );
}
