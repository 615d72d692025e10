import { consoleTransport, logger } from "react-native-logs";

export const log = logger.createLogger({ severity: "info", transport: consoleTransport });
