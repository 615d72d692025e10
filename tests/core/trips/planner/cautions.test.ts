import { bundledLegalAreas } from "@core/chart";
import { travel } from "@core/geo";
import { stopCautions } from "@core/trips/planner/cautions";
import { range } from "es-toolkit/math";

const IN_THE_YRCA = { lat: 44.53, lon: -124.39 };

test.each([
  ["rockfish", true],
  ["shelfRockfish", true],
  ["albacore", false],
])(
  "whether %s beside the Stonewall Bank YRCA gets a caution of the drift: %s",
  (speciesId, isCautioned) => {
    const legal = bundledLegalAreas();
    const beside = range(40)
      .map((step) => travel(IN_THE_YRCA, 90, step / 4))
      .find((point) => !legal.closedAreaAt(point));
    const plan: any = {
      originPortId: "newport-or",
      speciesIds: [speciesId],
      stops: [{ ...beside, speciesId }],
      route: [],
    };
    const texts = stopCautions(plan, legal).map(({ text }) => text);
    expect(/drift could take you into the Stonewall Bank YRCA/.test(texts.join())).toBe(
      isCautioned,
    );
  },
);
