import { decode } from "fast-png";

const CHART = '[role="region"][aria-label="Ocean map"]';
const BARE_MAGENTA_CHART = `
  ${CHART} { background: #f0f !important }
  ${CHART} *, [aria-label="Dev panel"] { opacity: 0 !important }`;

/** The share of the chart's pixels that anything is painted over, apart from shadows. */
export async function coveredShare(phone) {
  const clip = await phone.panel("Ocean map").boundingBox();
  const picture = await phone.page.screenshot({ clip, style: BARE_MAGENTA_CHART });
  const { data, channels, width, height } = decode(picture);
  let covered = 0;
  for (let at = 0; at < data.length; at += channels) {
    if (data[at] < 160 || data[at + 1] > 40) covered++;
  }
  return covered / (width * height);
}
