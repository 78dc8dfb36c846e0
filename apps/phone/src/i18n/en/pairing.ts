export const pairing = {
  title: 'Pair your watch',
  scanning: {
    title: 'Looking for your watch',
    message: 'Open Ebook Reader on your watch, tap “Pair phone” and keep it close to this phone.',
  },
  found: { title: 'Choose your watch', message: 'Tap it to get a pairing code.' },
  scanHint:
    'Nothing yet. Keep the watch’s screen on, and put both on the same network or turn on Bluetooth on both.',
  connecting: { title: 'Connecting', message: 'Keep {{watchName}} close to your phone.' },
  comparing: {
    title: 'Do the codes match?',
    message: '{{watchName}} should show these digits.',
  },
  awaitingWatch: {
    title: 'Now confirm on your watch',
    message: 'Accept the code on {{watchName}}.',
  },
  paired: { title: 'Paired', message: '{{watchName}} is ready for your books.' },
  rejected: {
    title: 'Pairing was declined',
    message: 'Nothing was shared. Start pairing on your watch again for a new code.',
  },
  timeout: {
    title: 'The code expired',
    message: 'Start pairing on your watch again, and confirm on both screens.',
  },
  connectionLost: {
    title: 'Lost the connection',
    message: 'Keep your watch close to your phone, with its pairing screen open.',
  },
  code: 'Pairing code {{digits}}',
  confirm: 'The codes match',
  reject: 'They’re different',
};
