import { nanoid } from 'nanoid/non-secure';

import type { LocalNotification } from '../src/services/deviceServices';
import type { PushService } from '../src/services/vendorServices';
import { ListenerSet } from './ListenerSet';

export class FakePush implements PushService {
  private readonly messages = new ListenerSet<LocalNotification>();

  onMessage = this.messages.subscribe;

  register(): Promise<string | null> {
    return Promise.resolve(`fake-push-${nanoid()}`);
  }

  triggerForSaleMessage(link = 'fanlight://saved'): void {
    this.messages.emitValue({
      id: nanoid(),
      title: 'Now for sale',
      body: 'A home you follow is now for sale.',
      link,
    });
  }
}
