import { getGreeting } from './getGreeting';

it.each([
  ['11:59', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['17:59', 'Good afternoon'],
  ['18:00', 'Good evening'],
])('at %s returns "%s"', (time, expectedGreeting) => {
  expect(getGreeting(new Date(`2027-01-08T${time}`))).toBe(expectedGreeting);
});
