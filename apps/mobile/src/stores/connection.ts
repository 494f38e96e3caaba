import { create } from 'zustand';

interface Connection {
  /** Requests decide this, since Wi-Fi without internet still counts as a network. */
  online: boolean;
  /** When the server last answered, by the phone's clock. */
  lastSyncAt: number | null;
}

export const useConnection = create<Connection>(() => ({ online: true, lastSyncAt: null }));

export const useOnline = (): boolean => useConnection((connection) => connection.online);
