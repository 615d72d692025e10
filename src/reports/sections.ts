import type { IconName } from "@/ui/Icon";
import type { SectionId } from "@core/records";
import { keysOf } from "@core/util/collections";

export const SECTIONS: Record<SectionId, { title: string; icon: IconName }> = {
  conditions: { title: "Conditions", icon: "weather-windy" },
  waterStructure: { title: "Water and structure", icon: "waves" },
  whereToWork: { title: "Where to work", icon: "map-marker-radius-outline" },
  safety: { title: "Safety", icon: "lifebuoy" },
};

export const SECTION_IDS = keysOf(SECTIONS);
