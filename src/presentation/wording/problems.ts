export const problems = {
  retry: 'Try again',
  acknowledge: 'OK',
  loadFailures: {
    unreadable: 'Some of your readings could not be opened just now. They have not been changed.',
    newerVersion:
      'Some of your readings were stored by a newer Tallydrop. They are safe. Please update the app to see them.',
  },
  corruptData:
    'Some stored readings are damaged and could not be read. They were set aside, not deleted. Any others are shown as usual.',
  crashTitle: 'Something went wrong',
  crashHint: 'Your saved readings are safe.',
  notFoundTitle: 'We could not find that page',
  notFoundHint: 'Your readings are safe.',
};
