import { screen, userEvent } from '@testing-library/react-native';

import { BirthdayField } from '@/ui/inputs/BirthdayField';
import { DueDateField } from '@/ui/inputs/DueDateField';

import { renderWithKit } from './renderWithKit';

beforeEach(() => jest.useFakeTimers());

it('reports Tomorrow as 09:00 on the next local day', async () => {
  const onChange = jest.fn();
  renderWithKit(<DueDateField label="Due" value={null} onChange={onChange} />);

  await userEvent.press(screen.getByRole('radio', { name: 'Tomorrow' }));

  expect(onChange).toHaveBeenCalledWith(new Date(2027, 0, 14, 9).toISOString());
});

it('shows a due date outside the presets on the selected chip', () => {
  renderWithKit(<DueDateField label="Due" value={new Date(2027, 0, 15).toISOString()} onChange={jest.fn()} />);

  expect(screen.getByRole('radio', { name: 'Fri 15 Jan' })).toBeChecked();
});

it('adds no year to a birthday when only the day was picked', async () => {
  const onChange = jest.fn();
  renderWithKit(<BirthdayField value={null} onChange={onChange} />);

  await userEvent.press(screen.getByRole('button', { name: /Birthday/ }));
  await userEvent.press(screen.getByRole('button', { name: /^January 14,/ }));

  expect(onChange).toHaveBeenCalledWith({ month: 1, day: 14 });
});

it('drops the year of a birthday when it is marked unknown', async () => {
  const onChange = jest.fn();
  renderWithKit(<BirthdayField value={{ month: 3, day: 14, year: 1988 }} onChange={onChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Year unknown' }));

  expect(onChange).toHaveBeenCalledWith({ month: 3, day: 14 });
});
