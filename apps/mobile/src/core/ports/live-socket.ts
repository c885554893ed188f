import type { LiveSocket } from './types';

export const liveSocket: LiveSocket = {
  open(url, greeting, { onMessage, onClose }) {
    const socket = new WebSocket(url);
    socket.onopen = () => socket.send(greeting);
    socket.onmessage = onMessage;
    socket.onclose = onClose;
    return () => {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  },
};
