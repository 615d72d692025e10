import { XMLParser } from "fast-xml-parser";
import { z } from "zod";
import { decoding } from "../failure";
import { conform, type Host } from "../http";
import { fillPattern } from "./paths";

const parser = new XMLParser({ isArray: (tag) => tag === "Contents" });

const listingSchema = z.object({
  ListBucketResult: z.object({
    IsTruncated: z.boolean(),
    Contents: z.array(z.object({ Key: z.string() })).default([]),
  }),
});

/** The keys in the folder of a time, such as "GLM/{yyyy}/{ooo}/", and in every later folder. */
export async function listKeys(host: Host, folders: string, since: number): Promise<string[]> {
  const keys: string[] = [];
  for (let hasMore = true; hasMore;) {
    const query = new URLSearchParams({
      "list-type": "2",
      prefix: folders.split("{")[0],
      "start-after": keys.at(-1) ?? fillPattern(folders, since),
    });
    const xml = await host.text(`/?${query}`);
    const reply = decoding("XML", () => parser.parse(xml, true));
    const { Contents, IsTruncated } = conform(listingSchema, reply, folders).ListBucketResult;
    keys.push(...Contents.map(({ Key }) => Key));
    hasMore = IsTruncated;
  }
  return keys;
}
