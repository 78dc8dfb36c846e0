import { act } from '@testing-library/react-native';
import type { StoreApi } from 'zustand/vanilla';
import { generateChapterTexts } from './generateBook';
import { renderBookScreens } from './renderBookScreens';
import { advanceTime } from './renderPhoneApp';

type AppOptions = Parameters<typeof renderBookScreens>[0];

const UNPAIRED = { isPaired: false };
export const NOTHING_PAIRED = { fitness: UNPAIRED, phoneMaker: UNPAIRED, openPlatform: UNPAIRED };

export async function updateConditions<Conditions>(
  conditions: StoreApi<Conditions>,
  changes: Partial<NoInfer<Conditions>>,
) {
  await act(async () => conditions.setState(changes));
  await advanceTime(100);
}

/** Renders the app with one book, and adds the steps that a user takes to send it. */
export async function renderSendFlow({
  chapterTexts = generateChapterTexts({ chapterCount: 3, chapterLength: 2_000 }),
  ...appOptions
}: AppOptions & { chapterTexts?: string[] } = {}) {
  const app = await renderBookScreens(appOptions);
  const book = await app.addBook(chapterTexts);

  const { pressButton, selectOption } = app;
  const pressSendChapters = () => pressButton(/^Send [\d,]+ chapters?$/);

  return {
    ...app,
    book,
    getTransferStates: () => app.runtime.database.transfers.getRows().map(({ state }) => state),

    /** Starts in the Library. */
    async openPicker() {
      await pressButton(book.title);
      await pressSendChapters();
    },

    /** Starts in Book Detail. */
    async reopenPicker() {
      await selectOption('All');
      await pressSendChapters();
    },

    async sendTo(watchName: string) {
      await selectOption(watchName);
      await pressButton(`Send to ${watchName}`);
    },

    spendFreeSync: () =>
      act(async () => app.runtime.database.entitlement.updateValue({ syncsUsed: 1 })),
  };
}
