import { describeDeletion } from './deletionText';

const questionAbout = given =>
  describeDeletion({
    userName: 'Mara Keller',
    facilityName: 'Linden Court',
    submittedAt: '2027-01-07T09:47',
    entries: [],
    plannedTasks: [],
    ...given,
  });

describe('the question before deleting', () => {
  test('names the report', () => {
    expect(questionAbout({})).toContain(
      'Mara Keller’s report of 7 Jan 2027 for Linden Court',
    );
  });

  test('says that the report’s own plans go with it', () => {
    expect(questionAbout({ plannedTasks: [{ id: 'plan' }] })).toContain(
      'are removed',
    );
  });

  test('says that the plans it closed open again', () => {
    const entries = [{ done: true, fromPlannedTaskId: 'plan' }];

    expect(questionAbout({ entries })).toContain('are open again');
  });

  test('does not count a plan that was only commented on', () => {
    const entries = [{ done: false, fromPlannedTaskId: 'plan' }];

    expect(questionAbout({ entries })).toContain(
      'No planned tasks are affected.',
    );
  });
});
