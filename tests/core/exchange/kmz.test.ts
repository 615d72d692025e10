import { readMarks } from "@core/exchange";
import { strFromU8, strToU8, zipSync } from "fflate";

const kmlOf = (name, more = "") =>
  strToU8(
    `<kml><Placemark><name>${name}</name>${more}<Point><coordinates>-124.5,46.1</coordinates></Point></Placemark></kml>`,
  );

test("every KML in a KMZ is read, whatever the file is called", async () => {
  const kmz = zipSync({
    "files/pin.png": new Uint8Array(100),
    "doc.kml": kmlOf("Peña"),
    "files/more.KML": kmlOf("Rockpile"),
    "__MACOSX/._doc.kml": new Uint8Array(8),
  });
  for (const name of ["Spots.kmz", "Attachment"]) {
    expect((await readMarks(name, kmz)).waypoints).toEqual([
      { name: "Peña", lat: 46.1, lon: -124.5 },
      { name: "Rockpile", lat: 46.1, lon: -124.5 },
    ]);
  }
});

test("the columns of a map made from a spreadsheet are kept in the note", async () => {
  const columns = `<description>Snaggy</description><ExtendedData>
    <Data name="Depth"><value>240</value></Data><Data name="Tide"><value/></Data>
    <SchemaData><SimpleData name="Species">Lingcod</SimpleData></SchemaData>
  </ExtendedData>`;
  const [{ note }] = (await readMarks("a.kmz", zipSync({ "doc.kml": kmlOf("A", columns) })))
    .waypoints;
  expect(note).toBe("Snaggy\nDepth: 240\nSpecies: Lingcod");
});

test.each([
  ["with no KML", zipSync({ "a.png": new Uint8Array(9) }), /holds no KML/],
  ["cut short", zipSync({ "doc.kml": kmlOf("A") }).slice(0, 90), /damaged or cut short/],
  ["too large to unpack", zipSync({ "a.kml": new Uint8Array(50_000_001) }, { level: 1 }), /50 MB/],
])("a KMZ %s is refused", async (_, kmz, cause) => {
  await expect(readMarks("a.kmz", kmz)).rejects.toThrow(cause);
});

test("a small KMZ with ZIP64 records, as Python's zipfile wrote it, is read", async () => {
  const kmz = Buffer.from(
    "UEsDBC0AAAAAAAAAIQDlwHg+//////////8HABQAZG9jLmttbAEAEABXAAAAAAAAAFcAAAAAAAAAPGttbD48UGxhY2VtYXJrPjxQb2ludD48Y29vcmRpbmF0ZXM+LTEyNC41LDQ2LjE8L2Nvb3JkaW5hdGVzPjwvUG9pbnQ+PC9QbGFjZW1hcms+PC9rbWw+UEsBAi0DLQAAAAAAAAAhAOXAeD7//////////wcAFAAAAAAAAAAAAIABAAAAAGRvYy5rbWwBABAAVwAAAAAAAABXAAAAAAAAAFBLBgYsAAAAAAAAAC0ALQAAAAAAAAAAAAEAAAAAAAAAAQAAAAAAAABJAAAAAAAAAJAAAAAAAAAAUEsGBwAAAADZAAAAAAAAAAEAAABQSwUGAAAAAAEAAQD//////////wAA",
    "base64",
  );
  expect((await readMarks("a.kmz", kmz)).waypoints).toEqual([{ lat: 46.1, lon: -124.5 }]);
});

test("a placemark that a tour only moves is no mark", async () => {
  const moved = "<Placemark><Point><coordinates>-125,47</coordinates></Point></Placemark>";
  const text = strFromU8(kmlOf("Rock")).replace(
    "<kml>",
    `<kml><Tour><Change>${moved}</Change></Tour>`,
  );
  expect((await readMarks("a.kml", text)).waypoints).toEqual([
    { name: "Rock", lat: 46.1, lon: -124.5 },
  ]);
});
