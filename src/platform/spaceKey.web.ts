import type { KeyboardEvent } from 'react';

/** react-native-web answers the space bar on buttons only; checkboxes, radios, switches and tabs need it too. */
export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}
