import { act, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import SkeletonGroup from './SkeletonGroup';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

function getOpacityAfter(elapsedMs) {
  render(<SkeletonGroup />);
  act(() => jest.advanceTimersByTime(elapsedMs));
  return getAnimatedStyle(screen.getByRole('progressbar')).opacity;
}

it('pulses to half opacity in one second', () => {
  useReducedMotion.mockReturnValue(false);

  expect(getOpacityAfter(1000)).toBeCloseTo(0.5);
});

it('does not pulse under reduced motion', () => {
  useReducedMotion.mockReturnValue(true);

  expect(getOpacityAfter(1000)).toBe(1);
});
