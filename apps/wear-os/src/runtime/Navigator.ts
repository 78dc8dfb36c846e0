import { createStore } from 'zustand/vanilla';

export type NumericSetting = 'fontSize' | 'lineSpacing' | 'brightness' | 'autoPageSeconds';

/** `excerpt` is the text at the reading position, which the settings show as their preview. */
export type Route =
  | { name: 'bookshelf' | 'deleteBooks' | 'receiving' | 'autoPaging' }
  | { name: 'phone' | 'pairing' | 'forgetPhone' }
  | { name: 'reader' | 'contents' | 'deleteBook'; bookId: string }
  | { name: 'menu'; bookId: string; title: string; excerpt: string }
  | { name: 'removeBookmark'; bookId: string; offset: number; excerpt: string }
  | { name: 'settings' | 'theme' | 'pageShape'; excerpt: string }
  | { name: 'stepper'; setting: NumericSetting; excerpt: string };

export interface StackEntry {
  key: number;
  route: Route;
}

/** The back stack. Only its top screen is mounted, so it also keeps each list's scroll offset. */
export class Navigator {
  readonly state = createStore<StackEntry>(() => ({ key: 0, route: { name: 'bookshelf' } }));
  private readonly backStack: { entry: StackEntry; scrollOffset: number | null }[] = [];
  private scrollOffset: number | null = null;
  private lastKey = 0;

  pushRoute(route: Route): void {
    this.backStack.push({ entry: this.state.getState(), scrollOffset: this.scrollOffset });
    this.scrollOffset = null;
    this.state.setState({ key: ++this.lastKey, route });
  }

  /** Returns false on the bookshelf. */
  popRoute(): boolean {
    const previous = this.backStack.pop();
    if (!previous) return false;
    this.scrollOffset = previous.scrollOffset;
    this.state.setState(previous.entry);
    return true;
  }

  popToRoute(name: Route['name']): void {
    while (this.backStack.length > 0 && this.getRoute().name !== name) this.popRoute();
  }

  /** Shows the top of the bookshelf, where the latest book is. */
  resetStack(): void {
    this.backStack.length = 0;
    this.scrollOffset = null;
    this.state.setState({ key: ++this.lastKey, route: { name: 'bookshelf' } });
  }

  openBook(bookId: string): void {
    this.resetStack();
    this.pushRoute({ name: 'reader', bookId });
  }

  getRoute(): Route {
    return this.state.getState().route;
  }

  getOpenBookId(): string | null {
    for (const route of [...this.backStack.map(({ entry }) => entry.route), this.getRoute()]) {
      if (route.name === 'reader') return route.bookId;
    }
    return null;
  }

  getScrollOffset(): number | null {
    return this.scrollOffset;
  }

  saveScrollOffset(scrollOffset: number): void {
    this.scrollOffset = scrollOffset;
  }
}
