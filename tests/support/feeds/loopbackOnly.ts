import { LOOPBACK } from "@dev/addresses";

// Settings default to the live hosts, so a host that a test forgot to point here must fail.
const realFetch = globalThis.fetch;
globalThis.fetch = async (url, init) => {
  if (new URL(String(url)).hostname !== LOOPBACK) throw new Error(`${url} is not on loopback`);
  return realFetch(url, init);
};
