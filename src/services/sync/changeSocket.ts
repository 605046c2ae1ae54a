import { io } from 'socket.io-client';

export interface ChangeSocket {
  /** Connects unless the socket is connected or is already reconnecting. */
  ensureConnected(): void;
  close(): void;
}

export interface ChangeSocketOptions {
  apiUrl: string;
  token: string;
  /** Called when the server has changes, or when a signal may have been missed. */
  onSignal: () => void;
}

export function openChangeSocket({ apiUrl, token, onSignal }: ChangeSocketOptions): ChangeSocket {
  // Socket.IO would read a path in the URL as a namespace.
  const { origin, pathname } = new URL(apiUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  socket.on('changed', onSignal).on('connect', onSignal).on('disconnect', onSignal);
  return {
    // Socket.IO retries a lost connection by itself, but not one that the server refused.
    ensureConnected: () => void (socket.active || socket.connect()),
    close: () => void socket.off().disconnect(),
  };
}
