const CLAUSE_END = /[，；]$|[．！？]["”」]$|[\u3040-\u30ff]、$/;
const HEADING_START = /^(?:第|[\d０-９]+[話话章])/;
// "．" is a full stop in some editions, but it also follows the number of a heading.
const MAX_NUMBER_LENGTH = 10;

/** A cheap test that rules out most lines of Chinese and Japanese text as headings. */
export function isCjkProse(line: string): boolean {
  const hasFullStop = line.includes('。') || line.includes('．', MAX_NUMBER_LENGTH);
  return (hasFullStop || CLAUSE_END.test(line.slice(-2))) && !HEADING_START.test(line);
}
