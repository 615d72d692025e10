import { consoleTransport, logger } from "react-native-logs";

/** The parent of every module's log. */
export const rootLog = logger.createLogger({ severity: "info", transport: consoleTransport });

/** A log whose lines carry a module's name, such as "ocean/manifest". */
export function createLog(name: string) {
  return rootLog.extend(name);
}
