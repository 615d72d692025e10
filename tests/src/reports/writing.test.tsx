import { TripReports } from "@/reports/components/TripReports";
import { ensureReport } from "@/reports/writing";
import { callApi } from "@/services/api";
import { queryClient, retryQueriesOnReconnect } from "@/services/queries";
import { refreshNow } from "@/services/useNow";
import { adoptRecord, readRecord, readRecords, syncNow, updateRecord } from "@/sync";
import { ApiError } from "@core/api/errors";
import { ping } from "@core/api/ping";
import { writeReport } from "@core/api/reports";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, render, screen } from "@testing-library/react-native";
import { newPhone } from "@tests/support/phone";
import { reportOf, requestsTo, server, tripOf, writeOnServer } from "@tests/support/phone/network";

jest.mock("expo-router", () => ({}));

jest.useFakeTimers();

let tripId, report;

/** Each test starts with a trip that was charted on the phone, whose Yes has yet to be synced. */
beforeEach(async () => {
  const { uid } = newPhone();
  refreshNow();
  const trip = { ...(await tripOf()), userId: uid };
  tripId = trip.id;
  report = { ...reportOf({ tripId, edition: 1 }), userId: uid };
  await writeOnServer("trips", trip);
  await syncNow();
  await updateRecord("trips", tripId, { status: "charted" });
});

const open = () =>
  render(
    <QueryClientProvider client={queryClient}>
      <TripReports trip={readRecord("trips", tripId)} scrollToTop={() => {}} />
    </QueryClientProvider>,
  );

test("callers share one request, which waits for the queued Yes", async () => {
  const statusesWhenAsked = [];
  server.handlers[writeReport.path] = () => {
    statusesWhenAsked.push(server.records.get(`trips/${tripId}`).fields.status);
    return { report };
  };
  await Promise.all([ensureReport(tripId), ensureReport(tripId)]);
  expect(statusesWhenAsked).toEqual(["charted"]);
  expect(readRecords("reports")).toMatchObject([report]);
});

test("nothing is asked for a trip that has a report", async () => {
  await adoptRecord("reports", report);
  await ensureReport(tripId);
  expect(requestsTo(writeReport)).toEqual([]);
});

test("nothing is asked for a trip that is over", async () => {
  await updateRecord("trips", tripId, { status: "completed" });
  await ensureReport(tripId);
  open();
  expect(await screen.findByText("No report for this trip")).toBeVisible();
  expect(requestsTo(writeReport)).toEqual([]);
});

test("the daily limit is explained, with no Try again", async () => {
  server.handlers[writeReport.path] = () =>
    Promise.reject(new ApiError("too-many", "You have had today's 20 reports."));
  open();
  expect(await screen.findByText("You have had today's 20 reports.")).toBeVisible();
  expect(screen.queryByText("Try again")).toBeNull();
});

test("with no signal it says so, and carries on when the signal returns", async () => {
  server.hasSignal = false;
  const stopRetrying = retryQueriesOnReconnect();
  server.faults[writeReport.path] = "hangs";
  open();
  expect(await screen.findByText("No signal")).toBeVisible();
  server.hasSignal = true;
  await act(() => callApi(ping, {}));
  expect(await screen.findByText("Writing your report")).toBeVisible();
  stopRetrying();
});
