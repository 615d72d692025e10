import { useIsFocused } from "expo-router";
import { useState } from "react";

/** The value as it last was with this screen in front. A screen behind another stays mounted. */
export function useWhileFocused<Value>(latest: Value): Value {
  const [shown, setShown] = useState(latest);
  const isFocused = useIsFocused();
  if (isFocused && shown !== latest) setShown(latest);
  return isFocused ? latest : shown;
}
