import type { Notice, NoticeTarget, Notifications } from '@sqo/app/platform';
import { mountBanners, showBanner } from './overlays/Banners';

/** All that were shown, since banners come and go. */
export const notices: Notice[] = [];

export function bannerNotifications(): Notifications {
  const listeners = new Set<(target: NoticeTarget) => void>();
  mountBanners();
  return {
    show(notice) {
      const { title, body, target } = notice;
      showBanner({
        topic: `${target.kind}:${target.id}`,
        title,
        body,
        onPress: () => listeners.forEach((listener) => listener(target)),
      });
      notices.push(notice);
      return Promise.resolve();
    },
    onPress(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
