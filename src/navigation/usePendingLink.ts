import { useState } from 'react';
import { Linking } from 'react-native';

import type { Unsubscribe } from '../services/deviceServices';

export interface PendingLink {
  /** Keeps links that arrive until the returned function is called. */
  captureLinks: () => Unsubscribe;
  /** Returns the link once, so that the next account or a restart does not open it again. */
  takeLink: () => Promise<string | null>;
}

/** Holds the link that launched the app, or the latest one opened while signed out. */
export function usePendingLink(): PendingLink {
  const [pendingLink] = useState((): PendingLink => {
    let link = Linking.getInitialURL();
    return {
      captureLinks() {
        const subscription = Linking.addEventListener('url', ({ url }) => {
          link = Promise.resolve(url);
        });
        return () => subscription.remove();
      },
      takeLink() {
        const takenLink = link;
        link = Promise.resolve(null);
        return takenLink;
      },
    };
  });
  return pendingLink;
}
