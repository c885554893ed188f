import { fail, isUnreachable, needsUpdate } from '../failures';
import type { Api } from '../http';
import type { Connection } from './view/view-store';

/** The server as one user reaches it, and what each call says of the way there. */
export class Link implements Api {
  connection: Connection = 'connecting';

  private calls = new AbortController();
  private closed = false;

  constructor(
    private readonly api: Api,
    private readonly onChange: (connection: Connection) => void,
    private readonly onReadFailed: () => void,
  ) {}

  /** For the sync's own calls. When one gets no answer, the phone is offline. */
  readonly call: Api['call'] = this.createCall(() =>
    this.setConnection('offline'),
  );

  /**
   * For a screen's read, which may fail while everything else works. It only
   * has the sync check: going offline and back would repeat it without a pause.
   */
  readonly read: Api['call'] = this.createCall(() => this.onReadFailed());

  /** The system says that the network went, or that there is a new one. */
  hint(connected: boolean) {
    if (connected) this.abortCalls();
    else this.setConnection('offline');
  }

  close() {
    this.closed = true;
    this.calls.abort();
  }

  private createCall(onUnreachable: () => void): Api['call'] {
    return async (endpoint, request, options) => {
      if (this.closed) return fail('sessionEnded');
      const { signal } = this.calls;
      const result = await this.api.call(endpoint, request, {
        ...options,
        signal,
      });
      if (signal.aborted) return result;
      if (result.isOk() || result.error.code || needsUpdate(result.error)) {
        this.setConnection('online');
      } else if (isUnreachable(result.error) && !endpoint.multipart) {
        // A photo can fail on a signal that still carries everything else.
        onUnreachable();
      }
      return result;
    };
  }

  /** Calls made on the last network would hang until their time is up. */
  private abortCalls() {
    this.calls.abort();
    this.calls = new AbortController();
  }

  private setConnection(connection: Connection) {
    if (connection === this.connection) return;
    this.connection = connection;
    this.onChange(connection);
  }
}
