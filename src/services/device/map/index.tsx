import type { MapPrimitives } from "@/services/map";
import { Image } from "./Image";
import { FillSlot } from "./slots";
import { Surface } from "./Surface";

export const googleMap: MapPrimitives = {
  Surface,
  Image,
  Line: (props) => <FillSlot kind="line" {...props} />,
  Polygon: (props) => <FillSlot kind="polygon" {...props} />,
  Marker: (props) => <FillSlot kind="marker" {...props} />,
};
