import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateRangeControl, UiProviders } from '@/components';

const today = '2027-01-06';
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

function show() {
  const onChange = jest.fn();
  render(
    <DateRangeControl value={{ from: today, to: today }} today={today} onChange={onChange} />,
    {
      wrapper: UiProviders,
    },
  );
  return onChange;
}

test('one tap on the calendar picks a day, and tomorrow cannot be picked', () => {
  const onChange = show();
  press('radio', 'Day');
  press('button', '7 January 2027');
  press('button', '4 January 2027');
  expect(onChange.mock.calls).toEqual([[{ from: '2027-01-04', to: '2027-01-04' }]]);
});

test('a range can span two months, and applies only once it is confirmed', () => {
  const onChange = show();
  press('radio', 'Range');
  press('button', '2 January 2027');
  press('button', 'Previous month');
  press('button', '28 December 2026');
  expect(onChange).not.toHaveBeenCalled();

  press('button', 'Show 28 Dec 26 – 2 Jan 27');
  expect(onChange).toHaveBeenCalledWith({ from: '2026-12-28', to: '2027-01-02' });
});
