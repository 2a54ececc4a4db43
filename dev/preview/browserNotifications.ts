import type { LocalNotifications } from '../../src/services/deviceServices';
import { ListenerSet } from '../ListenerSet';

const BANNER_DURATION_MS = 5000;
const taps = new ListenerSet<string>();

function removeBanners() {
  document.querySelectorAll('.notification').forEach(banner => banner.remove());
}

/** Draws a banner over the app, in place of a system notification. */
export const browserNotifications: LocalNotifications = {
  requestPermission: () => Promise.resolve(true),
  showNotification({ title, body, link }) {
    const banner = Object.assign(document.createElement('button'), {
      className: 'notification',
      textContent: body,
      ariaLabel: `Notification: ${title}`,
    });
    banner.onclick = () => {
      banner.remove();
      taps.emitValue(link);
    };
    removeBanners();
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
    return Promise.resolve();
  },
  clearNotifications() {
    removeBanners();
    return Promise.resolve();
  },
  subscribeToTaps: taps.subscribe,
};
