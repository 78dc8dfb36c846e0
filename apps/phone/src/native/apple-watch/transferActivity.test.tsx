import { runInNewContext } from 'node:vm';
import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { mapValues } from 'es-toolkit';
import type { LiveActivityComponent } from 'expo-widgets';
import { createNotice } from '../../../../../test/fakes/apple-watch/createNotice';
import type { TransferNotice } from '../../services/TransferNotifier';
import { type ActivityProps, createActivityProps } from './activityProps';
import { transferActivity } from './transferActivity';

jest.mock('expo-widgets', () => ({ createLiveActivity: (_: string, source: string) => source }));

/** Evaluates the layout's source text as the widget extension does: with @expo/ui as globals. */
function renderLayout(notice: Partial<TransferNotice>, isStale = false) {
  const createNode = (type: string, props: object) => ({ type, ...props });
  const globals = {
    ...mapValues({ ...swiftUi }, (_, name) => name),
    ...modifiers,
    _jsx: createNode,
    _jsxs: createNode,
  };
  const source = transferActivity as unknown as string;
  const render = runInNewContext(`(${source})`, globals) as LiveActivityComponent<ActivityProps>;
  return render(createActivityProps(createNotice(notice)), { colorScheme: 'light', isStale });
}

it('shows the title, the status and the percentage on the lock screen', () => {
  const { banner } = renderLayout({ bookTitle: 'Emma', statusText: 'Sending', fraction: 0.4 });

  expect(JSON.stringify(banner)).toMatch(/"Emma".*"Sending".*"40%"/);
});

it('shows a progress ring in the Dynamic Island while sending', () => {
  const { minimal, compactTrailing } = renderLayout({ state: 'sending', fraction: 0.4 });

  expect(minimal).toMatchObject({ type: 'ProgressView', value: 0.4 });
  expect(compactTrailing).toMatchObject({ type: 'ProgressView', value: 0.4 });
});

it.each([
  ['queued', 'clock'],
  ['awaitingConfirm', 'hourglass'],
  ['saved', 'checkmark.circle.fill'],
  ['failed', 'exclamationmark.triangle.fill'],
] as const)('shows the state %s as the symbol %s', (state, systemName) => {
  expect(renderLayout({ state }).minimal).toMatchObject({ type: 'Image', systemName });
});

it('replaces the status and the percentage when the content is stale', () => {
  const { banner } = renderLayout({ statusText: 'Sending', staleText: 'Open the app' }, true);

  expect(JSON.stringify(banner)).toContain('Open the app');
  expect(JSON.stringify(banner)).not.toMatch(/Sending|%/);
});
