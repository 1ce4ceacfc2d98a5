import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { renderScreen } from '../test';
import FloatingButton from './FloatingButton';
import Screen from './Screen';
import Sheet from './Sheet';

/** Renders a screen whose body is 800 points high, and returns the container of its toasts. */
async function renderToastStack({ keyboardHeight = 0, sheet, ...screenProps }) {
  useKeyboardState.mockImplementation((select) =>
    select({ isVisible: keyboardHeight > 0, height: keyboardHeight }),
  );
  await renderScreen(() => <Screen {...screenProps}>{sheet}</Screen>);
  const body = screen.getByTestId('screen-body', { includeHiddenElements: true });
  fireEvent(body, 'layout', { nativeEvent: { layout: { y: 0, height: 800 } } });
  return screen.getByTestId('toast-stack');
}

it('keeps toasts above the keyboard over a scrolling body', async () => {
  expect(await renderToastStack({ scroll: true, keyboardHeight: 300 })).toHaveStyle({ height: 500 });
});

it('does not subtract the keyboard again from a fixed body', async () => {
  expect(await renderToastStack({ keyboardHeight: 300 })).toHaveStyle({ height: 800 });
});

it('keeps toasts above a floating button', async () => {
  const floatingButtons = <FloatingButton icon="add" label="Add" onPress={jest.fn()} />;

  expect(await renderToastStack({ floatingButtons })).toHaveStyle({ height: 728 });
});

it('moves toasts to the top while a sheet is open', async () => {
  const sheet = <Sheet visible title="Filters" onClose={jest.fn()} />;

  expect(await renderToastStack({ sheet })).toHaveStyle({ paddingTop: 0 });
});
