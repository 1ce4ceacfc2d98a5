import { fireEvent, render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import Button from './Button';
import Card from './Card';
import Chip from './Chip';
import FloatingButton from './FloatingButton';
import IconButton from './IconButton';
import ListRow from './ListRow';
import TextButton from './TextButton';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const onPress = jest.fn();
const SCALED = { transform: [{ scale: 0.98 }] };
const FADED = { opacity: 0.6 };

/** Renders `element` and returns its button, with a touch that has started and not ended. */
function renderPressed(element) {
  render(element);
  const button = screen.getByRole('button');
  fireEvent(button, 'responderGrant', { persist() {}, nativeEvent: {}, currentTarget: { measure() {} } });
  return button;
}

beforeEach(() => useReducedMotion.mockReturnValue(false));

it.each([
  ['Button', () => <Button label="Apply" onPress={onPress} />],
  ['Card', () => <Card onPress={onPress} />],
  ['FloatingButton', () => <FloatingButton icon="add" label="Post a job" onPress={onPress} />],
])('scales a pressed %s', (_name, Control) => {
  expect(renderPressed(<Control />)).toHaveStyle(SCALED);
});

it.each([
  ['Chip', () => <Chip label="Role" onPress={onPress} />],
  ['IconButton', () => <IconButton icon="close" label="Close" onPress={onPress} />],
  ['ListRow', () => <ListRow title="Wallet" onPress={onPress} />],
  ['TextButton', () => <TextButton label="See all" onPress={onPress} />],
])('fades a pressed %s', (_name, Control) => {
  expect(renderPressed(<Control />)).toHaveStyle(FADED);
});

it('does not scale a button at rest', () => {
  render(<Button label="Apply" onPress={onPress} />);

  expect(screen.getByRole('button')).not.toHaveStyle(SCALED);
});

it('fades a pressed button instead of scaling it under reduced motion', () => {
  useReducedMotion.mockReturnValue(true);

  const button = renderPressed(<Button label="Apply" onPress={onPress} />);

  expect(button).toHaveStyle(FADED);
  expect(button).not.toHaveStyle(SCALED);
});
