export function countWords(text: string): number {
  return text.match(/[\u3040-\u9fff]|[^\s\u3000-\u9fff\uff00-\uff65]+/g)?.length ?? 0;
}
