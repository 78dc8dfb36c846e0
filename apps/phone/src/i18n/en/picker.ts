export const picker = {
  title: 'Send to a watch',
  duration: 'about {{duration}}',
  alreadyOnWatch: 'already on this watch',
  sendTo: 'Send to {{name}}',
  sendAnyway: 'Send anyway',
  sendFitting_one: 'Send the chapter that fits',
  sendFitting_other: 'Send the {{count, number}} chapters that fit',
  freeSync: 'Your first sync is free, even for a whole book.',
  searching: 'Looking for your watches…',
  noWatch: 'No watch is paired yet. Which one do you have?',
  longSend: 'Garmin watches receive slowly. A few chapters at a time is quicker.',
  selectNext_one: 'Select only the next chapter',
  selectNext_other: 'Select only the next {{count}} chapters',
  partlyFits:
    'This watch has room for {{fittingCount, number}} of these {{chapterCount, number}} chapters.',
  watchFull: 'This watch is full. Delete a book in its reader to make room.',
  checkAgain: 'Check again',
  missingFont:
    'This watch has no font for {{script}}, which would show as boxes. Changing the watch’s language may add one.',
  unknownFont:
    'Many Garmin watches show {{script}} as boxes, unless they are set to the book’s language.',
  fontCheck: {
    idle: 'Check watch',
    waiting: 'Open the reader on your watch…',
    failed: 'No answer. Check again',
  },
  scripts: {
    latin: 'Latin letters',
    cyrillic: 'Cyrillic letters',
    greek: 'Greek letters',
    han: 'Chinese characters',
    kana: 'Japanese text',
    hangul: 'Korean text',
    thai: 'Thai text',
    arabic: 'Arabic text',
    hebrew: 'Hebrew text',
    other: 'some of this book’s letters',
  },
  settingsSummary_one: '{{chunkSize}} chunks · {{count}} chapter per send',
  settingsSummary_other: '{{chunkSize}} chunks · {{count}} chapters per send',
  settingsHint: 'Larger is faster; smaller is steadier',
  refusals: {
    failed: 'Sending didn’t start. Check that your phone has free space, then try again.',
    storageFull:
      'Your watch ran out of room just now. Delete a book in its reader, or send fewer chapters.',
  },
};
