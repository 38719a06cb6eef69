import { groupItems } from './groupItems';

it('groups items in the order in which their titles first appear', () => {
  const groups = groupItems(['b1', 'a1', 'b2'], (item) => item[0]);

  expect(groups).toEqual([
    { title: 'b', items: ['b1', 'b2'] },
    { title: 'a', items: ['a1'] },
  ]);
});
