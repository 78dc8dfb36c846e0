export const bookImport = {
  title: 'Import',
  progress: 'Import progress',
  importing: 'Importing your book',
  imported: 'Added to your library',
  stages: {
    detectEncoding: 'Detecting the encoding',
    parse: 'Reading the text',
    splitChapters: 'Finding chapters',
    save: 'Adding to your library',
  },
  stepDone: 'Done',
  waiting: 'Waiting',
  cancelled: 'Cancelled',
  tryAnotherFile: 'Try another file',
  batch: {
    importing: 'Importing {{fileNumber, number}} of {{fileCount, number}}',
    added_one: '{{count, number}} book added',
    added_other: '{{count, number}} books added',
    noneAdded: 'No books added',
    failed_one: '{{count, number}} file couldn’t be imported.',
    failed_other: '{{count, number}} files couldn’t be imported.',
  },
  duplicate: {
    title: 'Already in your library',
    message: 'You imported this file before, as “{{title}}”.',
    openBook: 'Open book',
  },
  pickerFailure: {
    title: 'Couldn’t open your files',
    message: 'Check that the files are downloaded and that your phone has free space.',
  },
  failures: {
    emptyFile: { title: 'File is empty', message: 'There is no text in it to read.' },
    fileTooLarge: {
      title: 'File is too large',
      message: 'A book can be up to {{maxFileSize}}. Split it into smaller files.',
    },
    unsupportedFormat: {
      title: 'File type isn’t supported',
      message: 'Choose a text (.txt), Markdown (.md) or EPUB (.epub) file.',
    },
    binaryFile: {
      title: 'File doesn’t look like text',
      message: 'If you’re sure that it is a book, choose its encoding yourself.',
    },
    damagedArchive: {
      title: 'EPUB is damaged',
      message: 'Part of it is missing or unreadable. Download it again.',
    },
    archiveTooLarge: {
      title: 'EPUB is too large',
      message: 'It unpacks to more than {{maxInflatedSize}}.',
    },
    drmProtected: {
      title: 'Book is copy-protected',
      message: 'A book with DRM opens only in its store’s app. Choose a DRM-free edition.',
    },
    imagesOnly: {
      title: 'Book has no text',
      message: 'Its pages are pictures, as in a comic or a scan. Choose a text edition.',
    },
    storageFull: {
      title: 'Your phone is full',
      message: 'Free up some space, then try again.',
    },
    unreadable: {
      title: 'Couldn’t read the file',
      message: 'If it is in cloud storage, download it to your phone first.',
    },
    unexpected: {
      title: 'Import didn’t finish',
      message: 'Something went wrong, and your library is unchanged.',
    },
  },
  encoding: {
    title: 'Text encoding',
    hint: 'Choose the sample that reads correctly.',
    choose: 'Choose encoding',
    useEncoding: 'Use {{name}}',
    question: 'Change the encoding?',
    explanation:
      'The book is imported again, so your chapter edits are reset. Send it again to update your watch.',
    change: 'Change',
  },
};
