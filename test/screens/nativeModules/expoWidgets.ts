import { Paths } from 'expo-file-system';

/** What the app has stored for the widget extension. */
export const appGroup = { layout: '', entries: [] };

export const widgetsDirectory = Paths.document.uri;

export function createWidget(_name: string, layout: string) {
  appGroup.layout = layout;
  return { updateTimeline: (entries) => (appGroup.entries = entries) };
}
