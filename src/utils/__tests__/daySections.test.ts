import { groupRequestsByDay } from '../daySections';

it('starts a new section at local midnight', () => {
  const midnightMs = new Date(2027, 2, 9).getTime();
  const [afterMidnight, atMidnight, beforeMidnight] = [1, 0, -1].map(
    offsetMs => ({ createdAt: midnightMs + offsetMs }),
  );

  const sections = groupRequestsByDay([
    afterMidnight,
    atMidnight,
    beforeMidnight,
  ]);

  expect(sections.map(({ data }) => data)).toEqual([
    [afterMidnight, atMidnight],
    [beforeMidnight],
  ]);
});
