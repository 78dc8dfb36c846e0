export const setup = {
  title: 'Which watch do you have?',
  subtitle: 'One library works with all of them.',
  guideTitle: 'Set up {{family}}',
  summaries: {
    fitness: 'Pair it in Garmin Connect and install the reader',
    phoneMaker: 'Install the reader from the Watch app',
    openPlatform: 'Install the reader and compare a code',
  },
  stepNumber: 'Step {{number}}',
  steps: {
    garminPair: {
      title: 'Pair it in Garmin Connect',
      text: 'Garmin’s own app links your watch to this phone. Keep it installed.',
    },
    garminInstall: {
      title: 'Install the reader',
      text: 'Get Ebook Reader from the Connect IQ Store, and let your watch sync.',
    },
    garminFind: {
      title: 'Find your watch',
      text: 'Tap “Find my watch”. If Garmin Connect opens, choose your watch there.',
    },
    applePair: {
      title: 'Keep it paired',
      text: 'Books travel through the pairing that your iPhone and watch already have.',
    },
    appleInstall: {
      title: 'Install the reader',
      text: 'In the Watch app on your iPhone, find Ebook Reader under Available Apps and tap Install.',
    },
    appleOpen: {
      title: 'Open it once',
      text: 'After that, books arrive even while the reader is closed.',
    },
    wearInstall: {
      title: 'Install the reader',
      text: 'Get Ebook Reader from the Play Store on your watch.',
    },
    wearOpen: {
      title: 'Start pairing on the watch',
      text: 'Open Ebook Reader and tap “Pair phone”. The same Wi-Fi on both is fastest.',
    },
    wearCompare: {
      title: 'Compare the code',
      text: 'Both screens show six digits. If they match, confirm on both.',
    },
  },
  permissionsTitle: 'What your phone may ask',
  permissions: {
    bluetooth: {
      title: 'Bluetooth or nearby devices',
      text: 'To find your watch and send it books.',
    },
    localNetwork: { title: 'Local network', text: 'To send faster when both are on your Wi-Fi.' },
    location: {
      title: 'Location, on Android 11 and older',
      text: 'Android needs it for any Bluetooth search. This app never reads your location.',
    },
    notifications: {
      title: 'Notifications',
      text: 'To show progress while you use other apps. Sending works without them.',
    },
    liveActivities: {
      title: 'Live Activities',
      text: 'To show progress on the Lock Screen. Sending works without them.',
    },
  },
  permissionNote: 'Your phone may ask for Bluetooth and network access, only to reach your watch.',
  modelsTitle: 'Supported watches',
  models: {
    forerunner: { title: 'Forerunner', text: '70, 165, 170, 255, 265, 570, 955, 965 and 970' },
    outdoor: {
      title: 'Outdoor watches',
      text: 'fēnix 7 and later, fēnix E, epix (Gen 2), epix Pro, Enduro 3 and Instinct 3 AMOLED',
    },
    venu: { title: 'Venu and vívoactive', text: 'Venu 2, 3, 4, Sq 2 and X1; vívoactive 5 and 6' },
    specialist: {
      title: 'Golf, dive, aviation and MARQ',
      text: 'Approach S50 and S70; Descent G2 and Mk3; D2 Air X10, Mach 1 and Mach 2; MARQ (Gen 2)',
    },
    apple: { title: 'watchOS 10 or later', text: 'Series 4 and later, SE and Ultra' },
    wear: {
      title: 'Wear OS 3 or later',
      text: 'Such as Pixel Watch, and Galaxy Watch 4 and later',
    },
  },
  modelsFooter: {
    fitness: 'Older models and those with a monochrome screen don’t work.',
    phoneMaker: 'With several watches, books go to the one that you are wearing.',
    openPlatform:
      'Some models receive only over Wi-Fi. Watches that run another system, such as HarmonyOS, Zepp OS or Tizen, don’t work.',
  },
  findWatch: 'Find my watch',
  findAnother: 'Find another watch',
  installOn: 'Install the reader on {{name}}',
  notFound: 'No new watch was found. Check the steps, then try again.',
  readerStillMissing: 'The reader isn’t on your watch yet. Installing it can take a few minutes.',
  needsIphone: {
    summary: 'Works only with an iPhone',
    title: 'Apple Watch needs an iPhone',
    message:
      'Apple doesn’t let an Apple Watch pair with an Android phone. To read on it, install Ebook Reader on the iPhone that it is paired with.',
  },
};
