export type ChapterEditErrorCode =
  | 'unknownChapter'
  /** A split would leave one side without text. */
  | 'emptyChapter'
  | 'noNextChapter'
  | 'emptyTitle'
  /** The preset finds no chapter boundary in this book. */
  | 'noMatches';

/** `code` selects the message for the user; `message` is for developers. */
export class ChapterEditError extends Error {
  override readonly name = 'ChapterEditError';

  constructor(
    readonly code: ChapterEditErrorCode,
    message: string,
  ) {
    super(message);
  }
}
