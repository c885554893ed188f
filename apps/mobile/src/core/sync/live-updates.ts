import { API_BASE, LIVE_PATH } from '@fault-tracker/contract';

import type { LiveSocket, Unsubscribe } from '../ports/types';
import type { SignedIn } from '../session/session-service';
import { backoff, type Timing } from '../timing';

/** The socket on which the server says that something changed. */
export class LiveUpdates {
  /** Whether the server has been heard on the present socket. */
  isLive = false;

  private socket?: { close?: Unsubscribe };
  private failures = 0;
  private reconnectTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly signedIn: SignedIn,
    private readonly port: LiveSocket,
    private readonly timing: Timing,
    /** Called for each message, and when a socket that worked is lost. */
    private readonly onNews: () => void,
  ) {}

  /** Call after a sync, when the access token is known to be good. */
  async connect() {
    if (this.socket || this.reconnectTimer) return;
    const socket: { close?: Unsubscribe } = {};
    this.socket = socket;
    const token = await this.signedIn.accessToken();
    if (this.socket !== socket) return;
    if (token.isErr()) return this.lost();

    const { serverUrl } = this.signedIn.account;
    const url = serverUrl.replace(/^http/, 'ws') + API_BASE + LIVE_PATH;
    socket.close = this.port.open(url, token.value, {
      onMessage: () => {
        this.isLive = true;
        this.failures = 0;
        this.onNews();
      },
      onClose: () => this.lost(),
    });
  }

  /** A socket from before a change of network may be dead without saying so. */
  disconnect() {
    this.socket?.close?.();
    this.socket = undefined;
    this.isLive = false;
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = undefined;
  }

  private lost() {
    const wasLive = this.isLive;
    this.disconnect();
    this.failures += 1;
    this.reconnectTimer = setTimeout(
      () => {
        this.reconnectTimer = undefined;
        if (wasLive) this.onNews();
      },
      backoff(this.timing, this.failures),
    );
  }
}
