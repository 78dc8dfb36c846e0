import { Parser } from 'htmlparser2';
import type { BookContent, Heading } from '../BookContent';
import { forEachInSteps, type Task } from '../Task';
import { formatTitle } from '../text/titles';
import { HIDDEN_ELEMENTS, LINE_ELEMENTS, PARAGRAPH_ELEMENTS } from './elements';
import { FlowTextWriter } from './FlowTextWriter';

type Attributes = Partial<Record<string, string>>;

const HEADING_ELEMENT = /^h[1-6]$/;
const MAX_HEADING_LENGTH = 400;

/** Converts a sequence of HTML documents to one normalized text. */
export class HtmlTextExtractor {
  hasImages = false;
  private readonly writer = new FlowTextWriter();
  private readonly builder = this.writer.builder;
  private readonly headingRanges: { offset: number; endOffset: number; level: number }[] = [];
  /** For each open list, the number of its next item, or null if it has bullets. */
  private readonly listCounters: (number | null)[] = [];
  private headingOffset = 0;
  private hiddenDepth = 0;
  private preformattedDepth = 0;
  private quoteDepth = 0;

  constructor(private readonly options: { includesImageText: boolean }) {}

  get nextOffset(): number {
    return this.builder.nextOffset;
  }

  /** Returns the parser for the next document. `onAnchor` receives the id of each link target. */
  createParser(onAnchor?: (id: string) => void): Parser {
    this.builder.endLine(1);
    const onopentag = (name: string, attributes: Attributes): void => {
      this.openElement(name, attributes);
      const id = attributes.id ?? attributes.name;
      if (id) onAnchor?.(id);
    };
    return new Parser(
      {
        onopentag,
        onclosetag: (name) => this.closeElement(name),
        ontext: (text) => this.writeText(text),
      },
      { recognizeSelfClosing: true, recognizeCDATA: true },
    );
  }

  *buildContent(): Task<BookContent> {
    const text = this.builder.buildText();
    const headings: Heading[] = [];
    yield* forEachInSteps(this.headingRanges, ({ offset, endOffset, level }) => {
      const title = formatTitle(text.slice(offset, endOffset).slice(0, MAX_HEADING_LENGTH));
      if (title) headings.push({ offset, level, title });
    });
    return { text, outline: { headings, blankRunOffsets: this.builder.blankRunOffsets } };
  }

  private writeText(text: string): void {
    if (this.hiddenDepth > 0) return;
    if (this.preformattedDepth > 0) this.writer.writePreformattedText(text);
    else this.writer.writeText(text);
  }

  private openElement(name: string, attributes: Attributes): void {
    const isPageNumber = attributes['epub:type'] === 'pagebreak';
    if (this.hiddenDepth > 0 || HIDDEN_ELEMENTS.has(name) || isPageNumber) {
      this.hiddenDepth++;
      return;
    }
    this.separateBlock(name);
    // Without superscript, the number of a note would join the word before it.
    if (attributes['epub:type'] === 'noteref') this.writeText(' ');
    if (name === 'br') this.writer.breakLine();
    else if (name === 'hr') this.builder.endLine(2);
    else if (name === 'pre') this.preformattedDepth++;
    else if (name === 'blockquote') this.quoteDepth++;
    else if (name === 'ul') this.listCounters.push(null);
    else if (name === 'ol') this.listCounters.push(Number(attributes.start ?? 1) || 0);
    else if (name === 'li') this.startListItem();
    else if (name === 'td' || name === 'th') this.startCell();
    else if (name === 'img' || name === 'svg') this.writeImage(attributes.alt);
    else if (HEADING_ELEMENT.test(name)) this.headingOffset = this.nextOffset;
  }

  private closeElement(name: string): void {
    if (this.hiddenDepth > 0) {
      this.hiddenDepth--;
      return;
    }
    if (name === 'pre') this.preformattedDepth--;
    else if (name === 'blockquote') this.quoteDepth--;
    else if (name === 'ul' || name === 'ol') this.listCounters.pop();
    else if (name === 'li' || name === 'tr') this.writer.prefix = '';
    else if (HEADING_ELEMENT.test(name) && this.quoteDepth + this.listCounters.length === 0) {
      const level = Number(name.charAt(1));
      this.headingRanges.push({ offset: this.headingOffset, endOffset: this.nextOffset, level });
    }
    this.separateBlock(name);
  }

  private separateBlock(name: string): void {
    if (LINE_ELEMENTS.has(name)) this.builder.endLine(0);
    else if (PARAGRAPH_ELEMENTS.has(name))
      this.builder.endLine(this.listCounters.length > 0 ? 0 : 1);
  }

  private writeImage(alternativeText = ''): void {
    this.hasImages = true;
    if (this.options.includesImageText) this.writeText(` ${alternativeText} `);
  }

  /** An empty cell keeps its separator, so that later cells stay in their columns. */
  private startCell(): void {
    if (this.builder.isAtLineStart) return;
    this.writer.prefix = `${this.writer.prefix.trimEnd()} | `;
  }

  private startListItem(): void {
    const counter = this.listCounters.at(-1) ?? null;
    this.writer.prefix = counter === null ? '• ' : `${counter}. `;
    if (counter !== null) this.listCounters.splice(-1, 1, counter + 1);
  }
}
