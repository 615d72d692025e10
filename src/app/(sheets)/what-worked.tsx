import { WhatWorked } from "@/logbook/components/WhatWorked";
import { useLocalSearchParams } from "expo-router";

export default function WhatWorkedSheet() {
  const { speciesId } = useLocalSearchParams<{ speciesId?: string }>();
  return <WhatWorked firstSpeciesId={speciesId} />;
}
