import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { ACCOUNT_PREFIX, createAccountStore } from './saved-store';
import { useSession } from './session';

/** A POST that must take effect once, however often it is sent. */
export interface OnceRequest {
  /** While one is unconfirmed, no other of its topic is sent: 'transfer', 'award/K7QM4XP2'. */
  topic: string;
  path: string;
  body?: object;
  /** What it does, for the person: "15 points to Bruno". */
  summary: string;
  /** The paths whose reads it changes. */
  refreshes: string[];
}

export interface KeptWrite extends OnceRequest {
  key: string;
}

// An entry for each write, since two tabs of a browser would overwrite each other's list.
const PREFIX = `${ACCOUNT_PREFIX}unconfirmed.v1.`;

/** What the storage held when it was last read. */
export const useKeptWrites = createAccountStore<{ writes: KeptWrite[] }>({ writes: [] });

let lastInLine: Promise<unknown> = Promise.resolve();

/** Keeps a slow read from bringing back a write that has been forgotten since. */
function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastInLine.then(task);
  lastInLine = result.catch(() => undefined);
  return result;
}

async function load(): Promise<KeptWrite[]> {
  const names = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(PREFIX));
  const entries = await AsyncStorage.multiGet(names.sort());
  const writes = entries.flatMap(([, text]) => (text ? [JSON.parse(text) as KeptWrite] : []));
  useKeptWrites.setState({ writes });
  return writes;
}

/** Stores the write, unless its topic has one already. Returns the one that the topic has now. */
export function keepWrite(write: KeptWrite): Promise<KeptWrite> {
  return inTurn(async () => {
    const writes = await load();
    const earlier = writes.find(({ topic }) => topic === write.topic);
    if (earlier) return earlier;
    await AsyncStorage.setItem(PREFIX + write.key, JSON.stringify(write));
    useKeptWrites.setState({ writes: [...writes, write] });
    return write;
  });
}

export function forgetWrite({ key }: KeptWrite): Promise<void> {
  return inTurn(async () => {
    useKeptWrites.setState(({ writes }) => ({ writes: writes.filter((each) => each.key !== key) }));
    // A failing storage must not turn the server's answer into an error.
    await AsyncStorage.removeItem(PREFIX + key).catch(() => undefined);
  });
}

void inTurn(load);
useSession.subscribe(({ token }, before) => {
  if (token && token !== before.token) void inTurn(load);
});
focusManager.subscribe((isFocused) => {
  if (isFocused) void inTurn(load);
});
