import { TripReports } from "@/reports/components/TripReports";
import { ensureReport } from "@/reports/writing";
import { provideServices } from "@/services";
import { callApi } from "@/services/api";
import { connectionState, OfflineError } from "@/services/connection";
import { queryClient, retryQueriesOnReconnect } from "@/services/queries";
import { refreshNow } from "@/services/useNow";
import { adoptRecord, syncNow } from "@/sync";
import { ApiError } from "@core/api/errors";
import { QueryClientProvider } from "@tanstack/react-query";
import { render, screen } from "@testing-library/react-native";
import { NOW } from "@tests/support/ocean";

let mockTrip, mockReports;
jest.mock("@/sync", () => ({
  loadRecords: async () => {},
  useLoadState: () => "loaded",
  readRecord: () => mockTrip,
  readRecords: () => mockReports,
  useRecords: () => mockReports,
  adoptRecord: jest.fn(),
  syncNow: jest.fn(),
}));
jest.mock("@/services/api", () => ({ callApi: jest.fn(), explainError: ({ message }) => message }));
jest.mock("@/access/entitlement", () => ({ useIsPro: () => false }));
jest.mock("expo-router", () => ({}));
jest.mock("@/ui/Icon", () => ({ Icon: () => null }));

const server = jest.mocked(callApi);
const REPORT = { id: "report", tripId: "trip", edition: 1 };

beforeEach(() => {
  const day = { createdAt: NOW, fuelL: 100, departure: NOW, runHome: { end: NOW } };
  mockTrip = { id: "trip", status: "charted", originPortId: "westport-wa", ...day };
  mockReports = [];
  provideServices({ clock: { now: () => NOW } } as any);
  refreshNow();
  jest.clearAllMocks();
  server.mockResolvedValue({ report: REPORT });
});
afterEach(() => queryClient.clear());
afterAll(() => queryClient.clear());

const open = () =>
  render(
    <QueryClientProvider client={queryClient}>
      <TripReports trip={mockTrip} scrollToTop={() => {}} />
    </QueryClientProvider>,
  );

test("callers share one request, which waits for the queued Yes", async () => {
  jest.mocked(syncNow).mockImplementationOnce(async () => {
    await new Promise(setImmediate);
    expect(server).not.toHaveBeenCalled();
  });
  await Promise.all([ensureReport("trip"), ensureReport("trip")]);
  expect(server).toHaveBeenCalledTimes(1);
  expect(adoptRecord).toHaveBeenCalledWith("reports", REPORT);
});

test("nothing is asked for a trip that has a report, or is over", async () => {
  mockReports = [REPORT];
  await ensureReport("trip");
  [mockReports, mockTrip.status] = [[], "completed"];
  await ensureReport("trip");
  open();
  expect(screen.getByText("No report for this trip")).toBeVisible();
  expect(server).not.toHaveBeenCalled();
});

test("the daily limit is explained, with no Retry", async () => {
  server.mockRejectedValue(new ApiError("too-many", "You have had today's 20 reports."));
  open();
  expect(await screen.findByText("You have had today's 20 reports.")).toBeVisible();
  expect(screen.queryByText("Retry")).toBeNull();
});

test("with no signal it says so, and carries on when the signal returns", async () => {
  connectionState.isOnline = false;
  const stopRetrying = retryQueriesOnReconnect();
  server.mockRejectedValueOnce(new OfflineError()).mockReturnValueOnce(new Promise(() => {}));
  open();
  expect(await screen.findByText("No connection")).toBeVisible();
  connectionState.isOnline = true;
  expect(await screen.findByText("Writing your report")).toBeVisible();
  stopRetrying();
});
