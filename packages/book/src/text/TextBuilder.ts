const PARTS_PER_CHUNK = 2048;

/** Builds normalized text: no line break at either end, and at most one blank line in a row. */
export class TextBuilder {
  readonly blankRunOffsets: number[] = [];
  private readonly chunks: string[] = [];
  private parts: string[] = [];
  private length = 0;
  private pendingBreak = '';
  private hasPendingBlankRun = false;

  /** The offset at which the next appended text starts. */
  get nextOffset(): number {
    return this.length + this.pendingBreak.length;
  }

  get isAtLineStart(): boolean {
    return this.length === 0 || this.pendingBreak !== '';
  }

  /** Of several calls in a row, the largest `blankLineCount` applies. */
  endLine(blankLineCount: number): void {
    if (this.length === 0) return;
    if (blankLineCount > 0) this.pendingBreak = '\n\n';
    else this.pendingBreak ||= '\n';
    if (blankLineCount > 1) this.hasPendingBlankRun = true;
  }

  appendText(text: string): void {
    if (this.hasPendingBlankRun) this.blankRunOffsets.push(this.nextOffset);
    const part = this.pendingBreak + text;
    this.parts.push(part);
    this.length += part.length;
    this.pendingBreak = '';
    this.hasPendingBlankRun = false;
    // Joining in chunks keeps the final join short.
    if (this.parts.length >= PARTS_PER_CHUNK) {
      this.chunks.push(this.parts.join(''));
      this.parts = [];
    }
  }

  buildText(): string {
    return [...this.chunks, ...this.parts].join('');
  }
}
