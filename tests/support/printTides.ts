import { extremesIn } from "@core/conditions/tides";
import { DAY_MS, formatClock, localDay, PACIFIC_ZONE } from "@core/time";
import { coopsTides } from "@functions/conditions/feeds/coops";
import { openHost } from "@functions/feeds/http";

// A program of its own, because a process cannot change its time zone under Jest.
async function main([url, date, ...stations]: string[]) {
  const feed = coopsTides(openHost({ url, timeoutMs: 30_000, retries: 0, retryMs: 0, pauseMs: 0 }));
  const day = localDay(Date.parse(`${date}T20:00Z`), PACIFIC_ZONE);
  const tables = {};
  for (const station of stations) {
    const [id, curve] = station.split("+");
    const span = { start: Date.parse(date), end: Date.parse(date) + DAY_MS };
    const table: any = await feed.predict({ id, hasCurve: curve !== undefined }, span);
    const shown = extremesIn(table, day).map(({ time }) => formatClock(time, PACIFIC_ZONE));
    tables[id] = { ...table, shown };
  }
  console.log(JSON.stringify({ offsetMinutes: new Date(day.start).getTimezoneOffset(), tables }));
}

void main(process.argv.slice(2));
