import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, pressButton, server } from './support/appHarness';
import { buildSchedule, buildSlot } from './support/factories';

const SCHEDULE_ROUTE = 'GET /homes/home-1/schedule';

test('a lost race names the nearest free time', async () => {
  const takenSlot = buildSlot('10:45');
  server.setHandler(SCHEDULE_ROUTE, () =>
    buildSchedule({
      slots: [buildSlot('09:15'), takenSlot, buildSlot('11:30')],
    }),
  );
  server.setError(`POST /slots/${takenSlot.id}/book`, 409, 'slot_taken');
  launchApp('homes/home-1/book');

  await pressButton('Book 10:45');

  await screen.findByText('Slot just taken.');
  expect(screen.getByText('11:30 is the nearest free time.')).toBeOnTheScreen();
});

test('a time that clashes is marked and disabled', async () => {
  server.setHandler(SCHEDULE_ROUTE, () =>
    buildSchedule({
      slots: [buildSlot('13:45', { hasClash: true, allowedActions: [] })],
    }),
  );

  launchApp('homes/home-1/book');

  expect(
    await screen.findByRole('button', { name: /You're busy/ }),
  ).toBeDisabled();
});

test('early viewings show when booking opens, in UK time', async () => {
  server.setHandler(SCHEDULE_ROUTE, () =>
    buildSchedule({
      bookingRefusal: 'early_viewings_only',
      bookingOpensAt: '2027-07-09T00:30:00.000+01:00',
    }),
  );

  launchApp('homes/home-1/book');

  expect(
    await screen.findByText('Booking opens Fri 9 Jul, 00:30'),
  ).toBeOnTheScreen();
});

test("the previous day's times cannot be booked while another day loads", async () => {
  const days = ['2027-07-10', '2027-07-11'].map(date => ({
    date,
    openCount: 1,
    bookedCount: 0,
  }));
  server.setHandler(SCHEDULE_ROUTE, () =>
    buildSchedule({ days, slots: [buildSlot('10:00')] }),
  );
  launchApp('homes/home-1/book');

  fireEvent.press(
    await screen.findByRole('radio', { name: /^Sunday 11 July/ }),
  );

  expect(screen.queryByRole('button', { name: 'Book 10:00' })).toBeNull();
});
