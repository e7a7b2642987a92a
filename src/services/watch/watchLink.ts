import type { Unsubscribe } from '../adapters';

/** An unvalidated message from the watch. The link stores it until `removeMessage` is called. */
export interface InboxMessage {
  key: string;
  json: string;
  /** The phone's clock when the message first arrived. */
  receivedAtMs: number;
}

/** The transport between the phone and the watch. It never interprets the JSON it carries. */
export interface WatchLink {
  listMessages(): Promise<InboxMessage[]>;
  removeMessage(key: string): Promise<void>;
  /** The watch receives only the newest context, once it is reachable. */
  updateContext(json: string): Promise<void>;
  subscribeToMessages(listener: () => void): Unsubscribe;
}
