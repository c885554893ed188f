import type { TabNews, Tabs } from './types';

const channel = new BroadcastChannel('fault-tracker');

export const tabs: Tabs = {
  // A page served over plain HTTP has no locks.
  exclusive: async (name, work) =>
    isSecureContext ? await navigator.locks.request(name, work) : work(),
  announce: (news) => channel.postMessage(news),
  onNews(listener) {
    const hear = (event: MessageEvent<TabNews>) => listener(event.data);
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};
