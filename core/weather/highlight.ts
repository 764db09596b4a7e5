import type { CurrentConditions } from './currentConditions';

interface Highlight {
  /** "26°C, Thundery Showers, PSI 54, UV 2", without the parts that are missing. */
  text: string;
  isStale: boolean;
}

/** Returns the sentence that the marquee shows and the speaker reads, or undefined without any data. */
export function createHighlight({
  temperature,
  nowcast,
  psi24h,
  uv,
}: CurrentConditions): Highlight | undefined {
  const parts = [
    temperature && { ...temperature, text: `${Math.round(temperature.value)}°C` },
    nowcast,
    psi24h && { ...psi24h, text: `PSI ${Math.round(psi24h.value)}` },
    uv && { ...uv, text: `UV ${Math.round(uv.value)}` },
  ].filter((part) => part !== undefined);
  const [firstPart] = parts;
  // PSI and UV are hourly, so they are often just over an hour old while the rest is current.
  return firstPart && { text: parts.map(({ text }) => text).join(', '), isStale: firstPart.isStale };
}
