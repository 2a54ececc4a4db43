import type { Unsubscribe } from '../deviceServices';

type TapListener = (link: string) => void;

/** Delivers each tap once, and holds the latest one until there is a listener. */
export class NotificationTapDispatcher {
  private readonly listeners = new Set<TapListener>();
  private readonly tappedIds = new Set<string>();
  private pendingLink: string | null = null;

  dispatchTap(notificationId: string, link: string): void {
    // A launch tap arrives twice: as an event and as the initial notification.
    if (this.tappedIds.has(notificationId)) {
      return;
    }
    this.tappedIds.add(notificationId);
    this.pendingLink = link;
    this.flushPendingLink();
  }

  /** Lets a notification that is shown again be tapped again. */
  resetNotification(notificationId: string): void {
    this.tappedIds.delete(notificationId);
  }

  discardPendingLink(): void {
    this.pendingLink = null;
  }

  addListener(listener: TapListener): Unsubscribe {
    this.listeners.add(listener);
    this.flushPendingLink();
    return () => {
      this.listeners.delete(listener);
    };
  }

  private flushPendingLink(): void {
    const link = this.pendingLink;
    if (link === null || this.listeners.size === 0) {
      return;
    }
    this.pendingLink = null;
    for (const listener of this.listeners) {
      listener(link);
    }
  }
}
