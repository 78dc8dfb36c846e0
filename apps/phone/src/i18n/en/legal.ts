export const legal = {
  privacy: {
    title: 'Privacy statement',
    lead: 'Ebook Reader collects no data. It has no account, no ads, no analytics and no server.',
  },
  terms: {
    title: 'Terms of use',
    lead: 'These terms apply together with those of the store where you got Ebook Reader.',
  },
  sections: {
    phone: {
      title: 'On your phone',
      text: 'Your books, chapter edits, reading positions, watches and settings are stored only in this app. They are left out of cloud backups, as are pairing keys, so keep your original book files.',
    },
    watch: {
      title: 'Between your phone and your watch',
      text: 'The chapters that you send and your reading options go to your watch. Your reading position and the watch’s free space come back. An Apple Watch uses Apple’s own connection, a Garmin watch uses Garmin’s, and a Wear OS watch uses an encrypted link over your Wi-Fi or Bluetooth.',
    },
    purchases: {
      title: 'Purchases',
      text: 'The App Store or Google Play handles payment under its own privacy policy. This app learns only which plan you have, never your name or payment details.',
    },
    deletion: {
      title: 'Deleting your data',
      text: 'Deleting a book removes it from your phone, and deleting the app removes your whole library. A copy on a watch stays until you delete it there.',
    },
    books: {
      title: 'Your books',
      text: 'The files that you import stay yours. Import only books that you have the right to copy to your own devices.',
    },
    plans: {
      title: 'Free and paid use',
      text: 'Your first sync is free. A sync is one transfer that your watch confirms, so a failed one doesn’t count. Later syncs need a monthly, yearly or lifetime plan. Importing, editing and reading never need one.',
    },
    renewal: {
      title: 'Renewal and cancellation',
      text: 'Your store account is charged when you confirm a purchase. A subscription renews automatically unless you cancel it in your store account at least 24 hours before the period ends. You keep it until then, and books on your watch stay readable afterwards. The lifetime plan is one payment.',
    },
    refunds: {
      title: 'Restoring and refunds',
      text: 'Restore brings your plan to another phone that uses the same store account. The App Store or Google Play decides on refunds.',
    },
    warranty: {
      title: 'Compatibility',
      text: 'Not every watch is supported, so use your free sync to try yours before you buy. The app is provided as it is, as far as the law allows. Your rights as a consumer are not affected.',
    },
  },
};
