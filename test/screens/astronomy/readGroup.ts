import { screen } from '@testing-library/react-native';

function listTexts(element): string[] {
  return element.children.flatMap((child) => (typeof child === 'string' ? child : listTexts(child)));
}

/** Returns all the text of the screen-reader element that contains `text`, such as "Sunrise 07:13". */
export function readGroup(text: string | RegExp): string {
  let element = screen.getByText(text);
  while (element.type !== 'View' || !element.props.accessible) {
    element = element.parent;
  }
  return listTexts(element).join(' ').replace(/\s+/g, ' ');
}
