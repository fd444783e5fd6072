import type { Unsubscribe } from "../subscription";

export interface Network {
  isOnline(): Promise<boolean>;
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}
