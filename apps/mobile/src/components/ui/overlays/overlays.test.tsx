import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { PickerSheet, Sheet, Text, UiProviders, askUser } from '@/components';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const pressBack = () => fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1), 'requestClose');

function ask(title) {
  let reply;
  act(() => {
    reply = askUser({ title, confirmLabel: 'Yes' });
  });
  return reply;
}

function App({ open, cover, onClose = () => {} }) {
  return (
    <UiProviders cover={cover}>
      {['first', 'second'].map((name) => (
        <Sheet key={name} visible={open === name} title={name} onClose={onClose}>
          <Text>Inside {name}</Text>
        </Sheet>
      ))}
    </UiProviders>
  );
}

test('questions are asked one at a time, and each gets its own answer', async () => {
  render(<App />);
  const replies = [ask('One?'), ask('Two?')];
  expect(screen.queryByText('Two?')).toBeNull();
  press('Yes');
  expect(screen.getByText('Two?')).toBeOnTheScreen();
  press('Cancel');
  expect(await Promise.all(replies)).toEqual([true, false]);
});

test('Back declines a question asked over a sheet, and only then closes the sheet', async () => {
  const onClose = jest.fn();
  render(<App open="first" onClose={onClose} />);
  const reply = ask('Sure?');
  pressBack();
  expect(await reply).toBe(false);
  expect(onClose).not.toHaveBeenCalled();
  pressBack();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['first', 'second'],
  ['second', 'first'],
])('when the %s sheet gives way to the %s, the two are never up together', async (from, to) => {
  render(<App open={from} />);
  screen.rerender(<App open={to} />);
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(screen.queryByText(`Inside ${from}`)).toBeNull();
  expect(await screen.findByText(`Inside ${to}`)).toBeOnTheScreen();
});

test('a sheet that is reopened while it slides out stays open', () => {
  render(<App open="first" />);
  screen.rerender(<App />);
  screen.rerender(<App open="first" />);
  expect(screen.getByText('Inside first')).toBeOnTheScreen();
});

test('the cover hides an open sheet, declines a question, and gives the sheet back', async () => {
  render(<App open="first" />);
  const reply = ask('Cancel the bill of Anita?');
  screen.rerender(<App open="first" cover={<Text>Locked</Text>} />);
  expect(await reply).toBe(false);
  expect(screen.getByText('Locked')).toBeOnTheScreen();
  expect(screen.queryByText(/Anita|Inside/)).toBeNull();

  screen.rerender(<App open="first" />);
  expect(screen.getByText('Inside first')).toBeOnTheScreen();
});

test('a long picker can be searched, and closes on a choice', () => {
  const options = Array.from({ length: 20 }, (_, n) => ({ value: n, label: `Clinic ${n}` }));
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<PickerSheet visible title="Client" options={options} value={null} {...handlers} />, {
    wrapper: UiProviders,
  });
  fireEvent.changeText(screen.getByLabelText('Search'), ' CLINIC 17');
  fireEvent.press(screen.getByRole('radio'));
  expect(handlers.onChange).toHaveBeenCalledWith(17);
  expect(handlers.onClose).toHaveBeenCalled();
});
