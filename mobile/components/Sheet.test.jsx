import { useRoute } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { useConfirm } from '../context/OverlayContext';
import { renderScreen } from '../test';
import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';
import TextInput from './TextInput';

function SheetOpener({ children }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <Sheet visible={isVisible} onClose={() => setIsVisible(false)} title="Filters">
        {children}
      </Sheet>
    </>
  );
}

async function openSheet(Screen = SheetOpener, options = {}) {
  await renderScreen(Screen, options);
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
}

it('hides the screen behind it from screen readers until it closes', async () => {
  await openSheet();
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

it('gives its content the route and form of its screen', async () => {
  function Content() {
    return <Text>{[useRoute().params.jobId, useWatch({ name: 'port' })].join(' ')}</Text>;
  }
  function FormScreen() {
    return (
      <FormProvider {...useForm({ defaultValues: { port: 'antibes' } })}>
        <SheetOpener>
          <Content />
        </SheetOpener>
      </FormProvider>
    );
  }

  await openSheet(FormScreen, { params: { jobId: 'job-1' } });

  expect(screen.getByText('job-1 antibes')).toBeOnTheScreen();
});

it('never commits a stale value to an input that its screen controls', async () => {
  const onCommit = jest.fn();
  function InputScreen() {
    const [text, setText] = useState('pal');
    return (
      <SheetOpener>
        <Profiler id="input" onRender={onCommit}>
          <TextInput aria-label="Port" value={text} onChangeText={setText} />
        </Profiler>
      </SheetOpener>
    );
  }
  await openSheet(InputScreen);
  const committedValues = new Set();
  onCommit.mockImplementation(() => committedValues.add(screen.getByLabelText('Port').props.value));

  fireEvent.changeText(screen.getByLabelText('Port'), 'palm');

  expect([...committedValues]).toEqual(['palm']);
});

it.each([
  ['Discard', true],
  ['Cancel', false],
])('resolves a confirmation above it when %s is pressed', async (label, expectedAnswer) => {
  const onConfirmation = jest.fn();
  function ConfirmScreen() {
    const confirm = useConfirm();
    return (
      <SheetOpener>
        <Button
          label="Reset"
          onPress={() => onConfirmation(confirm({ title: 'Reset?', confirmLabel: 'Discard' }))}
        />
      </SheetOpener>
    );
  }
  await openSheet(ConfirmScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Reset' }));
  fireEvent.press(screen.getByRole('button', { name: label }));

  await expect(onConfirmation.mock.calls[0][0]).resolves.toBe(expectedAnswer);
});
