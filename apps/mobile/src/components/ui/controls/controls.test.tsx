import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Button, Field } from '@/components';

test('a busy button ignores a second tap', () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByText('Save'));
  screen.rerender(<Button label="Save" onPress={onPress} busy />);
  fireEvent.press(screen.getByText('Save'));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('an error replaces the hint, is read out, and leaves what was typed', () => {
  render(<Field label="Amount" hint="In rupees" value="5,5" error="Use a point for paise." />);
  expect(screen.getByRole('alert')).toHaveTextContent('Use a point for paise.');
  expect(screen.queryByText('In rupees')).toBeNull();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5,5');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Use a point for paise.');
});
