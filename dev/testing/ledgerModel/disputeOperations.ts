import {DAY_MS} from '../../../domain/time';
import {isActive, markDisputed, runCall, type Operation} from './scenario';

const MAX_REPORT_COUNT = 3;

export const reportBooking: Operation = async (scenario, choose) => {
  const {backend, time} = scenario;
  const booking = choose(
    [...scenario.trips, ...scenario.seatBookings].filter(
      ({driver, reportCount, endedAt = time.now}) =>
        driver && reportCount < MAX_REPORT_COUNT && time.now <= endedAt + 7 * DAY_MS,
    ),
  );
  if (!booking) {
    return false;
  }
  const {refType, refId, payer} = booking;
  const report = {
    refType,
    refId,
    reportId: backend.store.createId(),
    text: 'The fare is wrong.',
    imageId: null,
  };
  await runCall(scenario, () =>
    backend.call(payer, 'openDispute', {...report, reason: 'wrongCharge'}),
  );
  booking.reportCount++;
  markDisputed(booking);
  return true;
};

/** Refunds, splits or releases, before or after the hold was resolved. */
export const decideDispute: Operation = async (scenario, choose) => {
  const {backend, admin, model} = scenario;
  const booking = choose(
    [...scenario.trips, ...scenario.seatBookings].filter(
      candidate => candidate.isDisputed && !isActive(candidate),
    ),
  );
  if (!booking) {
    return false;
  }
  const refundAmount = Math.floor(model.getDisputedAmount(booking.hold) * choose([0, 0.4, 1])!);
  const decision = {
    campusId: admin.campusId,
    disputeId: booking.hold.id,
    decisionId: backend.store.createId(),
    reportCount: booking.reportCount,
    refundAmount,
    reason: 'Reviewed.',
  };
  await runCall(scenario, () => backend.call(admin, 'decideDispute', decision));
  booking.isDisputed = false;
  model.decideDispute(booking.hold, booking.driver?.id, refundAmount);
  return true;
};
