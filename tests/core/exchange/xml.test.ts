import { type Marks, ImportError, readMarks, writeGpx } from "@core/exchange";
import { readingAhead, sourceOfBytes } from "@core/exchange/byteSource";
import fc from "fast-check";
import { strToU8 } from "fflate";

const MORNING = Date.UTC(2027, 7, 14, 13);
const gpx = (body) => `<?xml version="1.0"?>\n<gpx version="1.1">\n${body}\n</gpx>`;
const kml = (body) =>
  `<kml xmlns:gx="http://www.google.com/kml/ext/2.2">\n<Document>${body}</Document></kml>`;
const trkpt = (lat) => `<trkpt lat="${lat}" lon="-125"/>`;

test("GPX keeps names as text, and skips what is empty", async () => {
  const text = gpx(`
    <wpt lon="-124.75" lat=" 46,905 "><name>012</name><cmt>012</cmt><desc>Caf&#233; &amp;amp; <![CDATA[<b>reef</b>]]></desc></wpt>
    <wpt lat="46" lon="-124"><name>true</name><extensions><x:name xmlns:x="x">Other</x:name></extensions></wpt>
    <rte/><trk><trkseg/></trk>
    <trk><name>1e3</name><trkseg> </trkseg><trkseg>${trkpt(46)}</trkseg><trkseg/><trkseg>${trkpt(47)}</trkseg></trk>`);
  expect(await readMarks("export", `\uFEFF\r\n${text}`)).toEqual({
    waypoints: [
      { lat: 46.905, lon: -124.75, name: "012", note: "Café &amp; <b>reef</b>" },
      { lat: 46, lon: -124, name: "true" },
    ],
    routes: [],
    tracks: [{ name: "1e3", segments: [[{ lat: 46, lon: -125 }], [{ lat: 47, lon: -125 }]] }],
    zones: [],
  });
});

test.each([
  ["2027-08-14T13:00:00Z", MORNING],
  ["2027-08-14T13:00:00", MORNING],
  ["2027-08-14T06:00:00.2500000-07:00", MORNING + 250],
  ["2027-08-14 06:00:00-0700", MORNING],
  ["1970-01-01T00:00:01Z", undefined],
  ["0001-01-01T00:00:00Z", undefined],
  ["08/09/2027", undefined],
])("the time %s is read as %s", async (text, time) => {
  const { waypoints } = await readMarks(
    "a.gpx",
    gpx(`<wpt lat="46" lon="-124"><time>${text}</time></wpt>`),
  );
  expect(waypoints[0].time).toBe(time);
});

test("KML is read longitude first, from folders at any depth", async () => {
  const ring = (corners) => `<LinearRing><coordinates>${corners}</coordinates></LinearRing>`;
  const text = kml(`
    <Folder><name>Not a mark</name><Folder><Placemark><name>007</name><description>Lings</description>
      <MultiGeometry>
        <Point><coordinates> -124.75, 46.905, 0 </coordinates></Point>
        <LineString><coordinates>-125,46\n\t-125,47,0</coordinates></LineString>
      </MultiGeometry>
    </Placemark></Folder></Folder>
    <Placemark><Polygon><outerBoundaryIs>${ring("-125,46 -125,47 -124,46 -125,46")}</outerBoundaryIs></Polygon></Placemark>
    <Placemark><gx:MultiTrack><gx:Track>
      <when>2027-08-14T13:00:00Z</when><when>2027-08-14T13:01:00Z</when><gx:coord>-125 46 0</gx:coord><gx:coord/>
    </gx:Track></gx:MultiTrack></Placemark>`);
  const [a, b, c] = [
    [46, -125],
    [47, -125],
    [46, -124],
  ].map(([lat, lon]) => ({ lat, lon }));
  expect(await readMarks("a.kml", text)).toEqual({
    waypoints: [{ lat: 46.905, lon: -124.75, name: "007", note: "Lings" }],
    routes: [{ name: "007", note: "Lings", points: [a, b] }],
    zones: [{ polygon: [a, b, c] }],
    tracks: [{ segments: [[{ ...a, time: MORNING }]] }],
  });
});

test.each([
  [gpx('<wpt lat="46" lon="-124"/>').slice(0, -7), /damaged or cut short/],
  [gpx("<wpt><name>Bob</wpt>"), /damaged or cut short, at line 3/],
  [gpx("<a>".repeat(200)), /nested over 100 deep/],
  [`<!DOCTYPE gpx [<!ENTITY a "b">]>${gpx("")}`, /its own entities/],
  [gpx("") + gpx(""), /several files joined/],
  ["Name,Lat,Lon", /damaged/],
  [
    gpx('<wpt lat="46" lon="-124"/>\n<wpt lat="96" lon="-124"/>'),
    /Line 4, "96, -124": The latitude cannot/,
  ],
  [gpx('<trk><trkseg><trkpt lat="46" lon=""/></trkseg></trk>'), /Line 3.*longitude is missing/],
  [
    kml("<Placemark><Point><coordinates>46.9,-124.7</coordinates></Point></Placemark>"),
    /Line 2.*latitude cannot/,
  ],
  [
    kml("<Placemark><Point><coordinates>-124,7,46,9</coordinates></Point></Placemark>"),
    /"-124,7,46,9" is not a longitude/,
  ],
  [kml("<Placemark><Point/></Placemark>"), /Line 2: A point needs exactly one position/],
  [kml("<NetworkLink/>"), /holds no waypoints/],
  ["<html><body>Sign in</body></html>", /neither GPX nor KML/],
])("%j is refused with its cause", async (text, cause) => {
  await expect(readMarks("marks.xml", text)).rejects.toThrow(ImportError);
  await expect(readMarks("marks.xml", text)).rejects.toThrow(cause);
});

test.each([
  ["a bare ampersand", '<wpt lat="46" lon="-124"><name>Bob & Al</name></wpt>', "Bob & Al"],
  ["spaces around =", `<wpt lat = "46"\n lon= '-124' ><name>A</name></wpt>`, "A"],
  [
    "an accented tag",
    '<wpt lat="46" lon="-124"><name>A</name><ogr:Año t="1">9</ogr:Año><Área/></wpt>',
    "A",
  ],
  ["entities", '<wpt lat="46" lon="-124"><name>40&deg; &#x1F41F;</name></wpt>', "40° 🐟"],
])("a file with %s reads as a clean one does", async (_, body, name) => {
  expect((await readMarks("a.gpx", gpx(body))).waypoints).toEqual([{ lat: 46, lon: -124, name }]);
});

test.each([0, 20_000])(
  "accented tags in a CDATA section stay as written, %i characters in",
  async (length) => {
    const note = `<Año>${"<b>".repeat(length / 4)}<Área t="1">é</Área>`;
    const text = gpx(`<wpt lat="46" lon="-124"><Año/><name><![CDATA[${note}]]></name></wpt>`);
    expect((await readMarks("a.gpx", text)).waypoints[0].name).toBe(note);
  },
);

test("a tag in an attribute's value stays as written", async () => {
  const column = '<ExtendedData><Data name="<Año>"><value>9</value></Data></ExtendedData>';
  const text = kml(
    `<Placemark>${column}<Point><coordinates>-124,46</coordinates></Point></Placemark>`,
  );
  expect((await readMarks("a.kml", text)).waypoints[0].note).toBe("<Año>: 9");
});

describe("a file of many pieces", () => {
  const mark = `<!-- <wpt> -->\r\n<wpt a=">"\r\n lat="46" lon="-124"><name>🐟é&amp;</name><desc><![CDATA[<wpt>\r\nb]]></desc></wpt>\r\n`;
  const bytesOf = (body) => strToU8(gpx(body));

  test("reads the same wherever the pieces are cut", async () => {
    for (let shift = 0; shift < strToU8(mark).length; shift++) {
      const { waypoints } = await readMarks("a.gpx", bytesOf(" ".repeat(shift) + mark.repeat(150)));
      expect(waypoints.map(({ name, note }) => name + note).join()).toBe(
        Array(150).fill("🐟é&<wpt>\nb").join(),
      );
    }
  });

  test.each([1, 0.5, 2])(
    "is read in a few parts to its true end, at %d times its stated size",
    async (factor) => {
      const bytes = bytesOf(mark.repeat(10_000));
      const read = jest.fn(sourceOfBytes(bytes).read);
      const { waypoints } = await readMarks(
        "a.gpx",
        readingAhead({ size: bytes.length / factor, read }),
      );
      expect(waypoints).toHaveLength(10_000);
      expect(read.mock.calls.length).toBeLessThan(8);
      expect(Math.max(...read.mock.calls.map(([, length]) => length))).toBeLessThan(
        bytes.length / 2,
      );
    },
  );

  test("names the true line of a late fault", async () => {
    const file = bytesOf(`${mark.repeat(1000)}<wpt lat="96" lon="0"/>`);
    await expect(readMarks("a.gpx", file)).rejects.toThrow(/^Line 4003,/);
  });

  test("reports rising progress, and stops where it is told to", async () => {
    const shares = [];
    const reading = readMarks("a.gpx", bytesOf(mark.repeat(2000)), undefined, async (share) => {
      if (shares.push(share) === 5) throw new Error("Stopped");
    });
    await expect(reading).rejects.toThrow("Stopped");
    expect(shares.map((share) => Math.round(share * 14))).toEqual([0, 1, 2, 3, 4]);
  });
});

test("an export reads back the same, whatever its names hold", async () => {
  const pieces = fc.constantFrom(
    "<",
    ">",
    "&",
    "&amp;",
    "&#65;",
    '"',
    "'",
    "]]>",
    "</name>",
    "<!--",
    " ",
    "\n",
    "0",
    "é",
    "🐟",
  );
  const words = fc.string({ unit: pieces, minLength: 1 }).map((text) => text.trim() || "0");
  await fc.assert(
    fc.asyncProperty(words, async (name) => {
      const corners = [46, 46.5, 47.000001].map((lat) => ({ lat, lon: -124.123456 }));
      const marks: Marks = {
        waypoints: [{ ...corners[0], name, note: `${name}!`, time: MORNING + 1 }],
        routes: [{ name, points: corners }],
        tracks: [{ name, segments: [corners, [{ ...corners[1], time: MORNING }]] }],
        zones: [{ name, polygon: corners }],
      };
      expect(await readMarks("a.gpx", writeGpx(marks))).toEqual(marks);
    }),
    { seed: 6 },
  );
});
