export const about = {
  title: 'About',
  summary: 'A blood sugar logbook with no account and no ads.',
  preprandialTimings: 'Fasting and Before Meal',
  postprandialTimings: 'After Meal and Bedtime',
  sections: [
    {
      title: 'What the colors mean',
      paragraphs: [
        'The categories compare one number with the limits that laboratories use when testing for diabetes.',
        'They describe the number, not you. They are not a diagnosis, and they are not your personal targets. Your doctor may give you different ones.',
        'A low reading keeps the Normal color and gets a strong Low label.',
      ],
    },
    {
      title: 'Credits',
      paragraphs: [
        'Built with open-source software: React, React Native, Expo, Async Storage, FlashList, Zustand, Valibot, date-fns and others (MIT license), and D3 and the Lucide icons (ISC license).',
        'The typeface is Figtree (SIL Open Font License).',
      ],
    },
  ],
  formatVersion: (version: string) => `Version ${version}`,
};

export const privacy = {
  title: 'Privacy',
  sections: [
    {
      title: 'We collect nothing',
      paragraphs: [
        'Tallydrop has no account, no ads, no tracking and no server. Its makers never see your readings.',
      ],
    },
    {
      title: 'Where your readings are',
      paragraphs: [
        'They are stored on this device. If you use an Apple Watch, it holds your last reading and any that it has not handed over yet.',
        'With sync on, a copy is kept in your own iCloud or Google Drive, so that your other devices get it. That is the only place on the internet that Tallydrop contacts.',
        'With sync off, Tallydrop sends nothing. Your readings are still part of this device’s own backup, if you use one.',
      ],
    },
    {
      title: 'Reports',
      paragraphs: ['A report is made on this device. It goes only where you choose to send it.'],
    },
    {
      title: 'Deleting',
      paragraphs: [
        'A reading that you delete is hidden at once, and erased from this device and your cloud after 30 days.',
        'Deleting all data removes every reading and note from this device, and from your cloud and other devices when they next sync. Only a random code and a time remain for each one, so that it cannot come back.',
        'It does not reach reports that you already sent, or older backups of your device.',
      ],
    },
  ],
};
