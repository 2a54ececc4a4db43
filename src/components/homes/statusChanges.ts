import type { HomeStatus } from '../../api/generated/types.gen';
import type { IconName } from '../Icon';

interface StatusChangeText {
  title: string;
  icon: IconName;
  summary: string;
  consequence: string;
  confirmation: string;
}

const CLOSURE_TEXT =
  'Upcoming viewings are cancelled, open offers are rejected, and the buyers are told.';

export function describeStatusChange(
  currentStatus: HomeStatus,
  status: HomeStatus,
): StatusChangeText {
  switch (status) {
    case 'on_market':
      return {
        title:
          currentStatus === 'under_offer'
            ? 'Sale fell through'
            : 'Put on the market',
        icon: 'tag-outline',
        summary: 'Every buyer can book viewings and make offers',
        consequence:
          'The home goes back on the market, and buyers who follow it are told.',
        confirmation: 'Your home is on the market',
      };
    case 'off_market':
      return {
        title:
          currentStatus === 'on_market' ? 'Take off market' : 'List off market',
        icon: 'timer-sand',
        summary: 'Gather interest quietly, and sell later',
        consequence: `Only Fanlight Plus members will see the listing and can register interest. ${currentStatus === 'on_market' ? CLOSURE_TEXT : "You're not committing to sell."}`,
        confirmation: 'Your home is listed off market',
      };
    case 'under_offer':
      return {
        title: 'Mark as under offer',
        icon: 'handshake-outline',
        summary: 'You agreed a sale outside Fanlight',
        consequence:
          'Open offers are rejected and nobody can book a new viewing. Viewings already booked stay.',
        confirmation: 'Your home is under offer',
      };
    case 'sold':
      return {
        title: 'Mark as sold',
        icon: 'key-outline',
        summary: 'The sale has completed',
        consequence: `The home leaves Browse and any agreed sale is completed. ${CLOSURE_TEXT} This can't be undone.`,
        confirmation: 'Sold. Congratulations!',
      };
    case 'withdrawn':
      return {
        title: 'Withdraw',
        icon: 'eye-off-outline',
        summary: 'Hide it from everyone for now',
        consequence: `Nobody else will see the home, and its conversations become read-only. ${CLOSURE_TEXT} Any agreed sale ends. Your interested buyers are kept for when you relist.`,
        confirmation: 'Your home is withdrawn',
      };
    case 'draft':
      throw new Error(
        `No transition leads from status=${currentStatus} to status=draft`,
      );
  }
}
