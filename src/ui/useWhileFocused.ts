import { useIsFocused } from "expo-router";
import { useState } from "react";

/** A value that stops updating while its screen is covered, since such a screen stays mounted. */
export function useWhileFocused<Value>(latest: Value): Value {
  const [shown, setShown] = useState(latest);
  const isFocused = useIsFocused();
  if (isFocused && shown !== latest) setShown(latest);
  return isFocused ? latest : shown;
}
