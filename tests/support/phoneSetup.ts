import { rootLog } from "@/services/log";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// Many tests cause failures on purpose.
rootLog.disable();
