export const transfer = {
  progress: 'Transfer progress',
  queued: {
    fitness: 'Sending starts when your watch is nearby.',
    phoneMaker: 'Your iPhone delivers it in the background. You can leave this screen.',
    openPlatform: 'Open Ebook Reader on your watch, and sending starts by itself.',
    otherTransfer: 'Another transfer to this watch goes first.',
    openReader: 'Sending starts as soon as Ebook Reader is on your watch’s screen.',
  },
  timeLeft: 'About {{duration}} left. {{hint}}',
  keepReaderOpen: 'Keep the reader open.',
  canLeave: 'You can leave this screen.',
  awaitingConfirm: 'It has all arrived and is being checked.',
  saved_one: '{{count, number}} chapter is ready to read offline.',
  saved_other: '{{count, number}} chapters are ready to read offline.',
  cancelled: 'You can continue at any time.',
  bytes: '{{sent}} sent · {{acked}} of {{total}} received',
  resumePoint:
    '{{ackedChapterCount, number}} of {{chapterCount, number}} chapters already arrived.',
  resume: 'Continue sending',
  chapterStatus: {
    received: 'Received',
    sending: 'Sending',
    queued: 'Queued',
    notSent: 'Not sent',
  },
  allChapters: 'All {{count, number}} chapters',
  settingsTitle: 'If sending stalls, try smaller values',
  remedies: {
    readerStorePage: 'Update the reader',
    garminConnectStorePage: 'Update Garmin Connect',
  },
  errors: {
    unreachable: {
      title: 'Can’t reach your watch',
      message: 'Bring it close to your phone, then try again.',
    },
    connectionLost: {
      title: 'Lost the connection',
      message: 'Keep your watch close to your phone, with the reader open.',
    },
    bluetoothOff: {
      title: 'Can’t reach your watch',
      message: 'Turn on Bluetooth on your phone, then try again.',
    },
    permissionDenied: {
      title: 'Can’t reach your watch',
      message: 'Allow this app to use Bluetooth and nearby devices, then try again.',
    },
    locationOff: {
      title: 'Can’t find your watch',
      message: 'Turn on Location on your phone, or put your phone and watch on the same network.',
    },
    notOnSameNetwork: {
      title: 'Can’t find your watch',
      message: 'Put your phone and watch on the same network, or turn on Bluetooth on both.',
    },
    garminConnectMissing: {
      title: 'Garmin Connect is needed',
      message: 'Install it on this phone and pair your watch in it, then try again.',
    },
    readerMissing: {
      title: 'Your watch needs the reader',
      message: 'Install Ebook Reader on it, then try again.',
    },
    readerNotOpen: {
      title: 'The reader wasn’t opened',
      message: 'Open Ebook Reader on your watch and leave it on screen, then try again.',
    },
    noReply: {
      title: 'Your watch didn’t answer',
      message: 'Close Ebook Reader on your watch and open it again, then try again.',
    },
    garminNoReply: {
      title: 'Your watch didn’t answer',
      message:
        'Messages were sent, but no answer came back. This is a known fault in Garmin Connect. Update or restart that app, then try again.',
    },
    storageFull: {
      title: 'Your watch is full',
      message: 'To make room, delete a book that you have read in the reader on your watch.',
    },
    phoneAppOutdated: {
      title: 'Update the phone app',
      message: 'The reader on your watch is newer. Update Ebook Reader in your phone’s app store.',
    },
    watchAppOutdated: {
      title: 'Update the watch app',
      message: 'The reader on your watch is too old for this app. Update it, then try again.',
    },
    dataCorrupted: {
      title: 'Some text arrived damaged',
      message: 'Your watch discarded it. Trying again sends that part once more.',
    },
    noConfirmation: {
      title: 'Your watch didn’t confirm',
      message: 'The book may not be saved. Open Ebook Reader on your watch, then try again.',
    },
    phoneStorage: {
      title: 'Couldn’t prepare the book',
      message: 'Check that your phone has free space, then try again.',
    },
  },
  missing: {
    title: 'This transfer is gone',
    message: 'Its book or its watch was removed, or a newer transfer replaced it.',
  },
};
