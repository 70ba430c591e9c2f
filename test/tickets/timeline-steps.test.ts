import { buildTimelineSteps } from '@/components/tickets/timeline-steps';

import { buildEvents } from './builders';

test('a skipped step is done and has no date', () => {
  const steps = buildTimelineSteps({ status: 'resolved', events: buildEvents('open', 'resolved') });

  expect(steps[1]).toEqual({ label: 'Assigned', state: 'done', reachedAt: undefined });
});

test('a reopened ticket starts its steps again', () => {
  const events = buildEvents('open', 'assigned', 'resolved', 'open');

  expect(buildTimelineSteps({ status: 'open', events })).toEqual([
    { label: 'Reopened', state: 'done', reachedAt: '2027-01-04' },
    { label: 'Assigned', state: 'pending' },
    { label: 'In progress', state: 'pending' },
    { label: 'Resolved', state: 'pending' },
  ]);
});

test('a cancelled ticket omits the steps that it never reached', () => {
  const events = buildEvents('open', 'assigned', 'cancelled');

  const labels = buildTimelineSteps({ status: 'cancelled', events }).map((step) => step.label);

  expect(labels).toEqual(['Sent', 'Assigned', 'Cancelled']);
});
