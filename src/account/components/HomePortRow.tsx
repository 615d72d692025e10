import { PortDialog } from "@/chart/components/PortDialog";
import { chooseHomePort } from "@/preferences";
import { useHomePort } from "@/preferences/ports";
import { ListRow } from "@/ui/ListRow";
import { useState } from "react";

export function HomePortRow() {
  const [isChoosing, setIsChoosing] = useState(false);
  const { id, name, state } = useHomePort();
  return (
    <>
      <ListRow
        icon="anchor"
        title="Home port"
        detail={`${name}, ${state}`}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <PortDialog
          title="Home port"
          value={id}
          onChoose={chooseHomePort}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
