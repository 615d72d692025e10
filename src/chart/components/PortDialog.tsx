import { useHomePort } from "@/preferences/ports";
import { Dialog } from "@/ui/Dialog";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { SearchField } from "@/ui/SearchField";
import { portById } from "@core/chart";
import { nearestRegion, type Region } from "@core/geo/regions";
import { useState } from "react";
import { FoundPorts, RegionPorts, RegionRows } from "./PortLists";

interface Props {
  title: string;
  /** The id of the port that is chosen now. */
  value: string | null;
  onChoose(portId: string): void;
  onClose(): void;
}

/** The choice of a port. It opens on the region of the present one. */
export function PortDialog({ title, value, onChoose, onClose }: Props) {
  const home = useHomePort();
  const [search, setSearch] = useState("");
  const [region, setRegion] = useState<Region | null>(() =>
    nearestRegion(portById(value ?? home.id) ?? home),
  );

  function choose(portId: string) {
    onClose();
    onChoose(portId);
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      search={<SearchField label="Search ports" value={search} onChange={setSearch} />}
      page={search || region?.id}
    >
      {search.trim() ? (
        <FoundPorts search={search} value={value} onChoose={choose} />
      ) : region ? (
        <>
          <ListRow
            icon="chevron-left"
            color="accent"
            title="All regions"
            trailing={null}
            onPress={() => setRegion(null)}
          />
          <RegionPorts region={region} value={value} onChoose={choose} />
        </>
      ) : (
        <List>
          <RegionRows onOpen={setRegion} />
        </List>
      )}
    </Dialog>
  );
}
