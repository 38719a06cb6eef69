import { createPayment } from '../../../../test/paymentFactories';
import { listTimelineSteps } from './timelineSteps';

describe('listTimelineSteps', () => {
  it.each([
    ['submitted', ['done', 'upcoming', 'upcoming']],
    ['pending_approval', ['done', 'current', 'upcoming']],
    ['executed', ['done', 'done', 'done']],
    ['rejected', ['done', 'rejected']],
    ['cancelled', ['done', 'cancelled']],
  ])('gives a %s payment the states %j', (status, expectedStates) => {
    const steps = listTimelineSteps(createPayment({ status }));

    expect(steps.map(({ state }) => state)).toEqual(expectedStates);
  });

  it.each([
    ['2027-01-08', 'Today, 09:41'],
    ['2027-01-09', '8 Jan, 09:41'],
    ['2028-01-08', '8 Jan 2027, 09:41'],
  ])('on %s dates the submission "%s"', (currentDate, expectedCaption) => {
    const [submissionStep] = listTimelineSteps(createPayment({ currentDate }));

    expect(submissionStep.caption).toBe(expectedCaption);
  });
});
