/** These must stay true of the tables in server/migrations and of what the subscription sync sends. */
export const PRIVACY_STATEMENTS = [
  {
    title: 'No account',
    text: 'Raintree never asks who you are. Until you turn on an alert, our server stores nothing about you.',
  },
  {
    title: 'With any alert on',
    text:
      'The server stores a random ID for this install and a scrambled copy of its key, ' +
      "your phone's notification token and whether it runs iOS or Android, " +
      'your alert switches and quiet hours, and which alerts it last sent or is holding for you.',
  },
  {
    title: 'With a rain alert on',
    text:
      "It also stores that place's name and position, and whether it is raining there. " +
      'The name appears in the alert, which reaches you through a notification service.',
  },
  {
    title: 'What stays on your phone',
    text: 'Your GPS position, places without a rain alert and your other settings are not sent to our server.',
  },
  {
    title: 'Deleting your data',
    text:
      'Turn off every alert, and the server deletes all of this as soon as the app can reach it. ' +
      "Do that before you uninstall: removing the app doesn't tell the server.",
  },
];
