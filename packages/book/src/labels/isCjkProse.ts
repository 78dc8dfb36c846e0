const CLAUSE_END = /[，；]$|[！？][”」]$/;
const HEADING_START = /^(?:第|[\d０-９]+[話话章])/;

/** A cheap test that rules out most lines of Chinese and Japanese text as headings. */
export function isCjkProse(line: string): boolean {
  return (line.includes('。') || CLAUSE_END.test(line.slice(-2))) && !HEADING_START.test(line);
}
