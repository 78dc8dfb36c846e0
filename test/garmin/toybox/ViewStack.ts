import { createScope, type Scope } from '../interpreter/Scope';
import type { Value } from '../interpreter/values';
import { CLASS_WITHOUT_INSTANCES } from './lang';

function callIfDefined(instance: Scope | undefined, name: string, ...args: Value[]) {
  return instance?.members.has(name) ? instance.callMember(name, ...args) : null;
}

/** `Toybox.WatchUi`. A resource id is the name of its string. */
export class ViewStack {
  readonly entries: { view: Scope; delegate: Scope }[] = [];
  readonly toasts: string[] = [];
  isUpdateRequested = true;
  private shownView: Scope | undefined;
  private readonly strings: Record<string, string>;

  constructor(strings: Record<string, string>) {
    this.strings = strings;
  }

  /** Call it after each input, as the system shows the new top view after the input's callback. */
  showTopView() {
    const view = this.entries.at(-1)?.view;
    if (view === this.shownView) return;
    callIfDefined(this.shownView, 'onHide');
    callIfDefined(view, 'onShow');
    this.shownView = view;
    this.isUpdateRequested = true;
  }

  drawTopView(dc: Scope) {
    this.isUpdateRequested = false;
    callIfDefined(this.shownView, 'onUpdate', dc);
  }

  /** The raw event reaches the delegate only if its behavior is not handled. */
  dispatchInput(behaviorName: string | null, eventName: string, event: Scope) {
    const delegate = this.entries.at(-1)?.delegate;
    if (behaviorName && callIfDefined(delegate, behaviorName) === true) return;
    callIfDefined(delegate, eventName, event);
  }

  createModule() {
    const loadResource = (id: string) => this.strings[id] ?? '';
    return createScope({
      BehaviorDelegate: CLASS_WITHOUT_INSTANCES,
      View: CLASS_WITHOUT_INSTANCES,
      KEY_ENTER: 4,
      SLIDE_IMMEDIATE: 0,
      SLIDE_LEFT: 1,
      SLIDE_RIGHT: 2,
      SWIPE_RIGHT: 1,
      SWIPE_DOWN: 2,
      loadResource,
      popView: () => void this.entries.pop(),
      pushView: (view: Scope, delegate: Scope) => void this.entries.push({ view, delegate }),
      requestUpdate: () => void (this.isUpdateRequested = true),
      showToast: (id: string) => void this.toasts.push(loadResource(id)),
    });
  }
}
