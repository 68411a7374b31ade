import type { Instant } from '@urjapath/domain/time';
import type { Failure } from '@urjapath/domain/wire';
import { useCallback, useEffect, useState } from 'react';
import { serverNow } from '@/services/connection';
import { watchDoc, watchDocs, watchQuery } from '@/services/live';
import type { QuerySpec } from '@/services/query-spec';
import type { Watcher } from '@/services/watch';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { answerKept, type Keep } from '@/store/kept';
import { remoteState, type Remote } from './remote';
import { useOnline } from './use-online';
import { useUser } from './use-user';

export interface Live<Data> extends Remote<Data> {
  /** When `data` came from the server. */
  updatedAt: Instant | null;
}

interface LiveOptions {
  /** Stores the last answer, so that it shows after a restart with no connection. */
  keep?: Keep;
}

/** A document's path, several paths, or a query. */
type Target = string | string[] | QuerySpec;

interface Heard {
  /** What was asked, and by whom. An answer is shown only while this stays the same. */
  subject: string;
  /** The subscription that last spoke, or null once it has been stopped. */
  round: string | null;
  answer?: { data: unknown; updatedAt: Instant };
  failure?: Failure;
}

const OFFLINE: Failure = { code: 'offline', values: {} };

function watchTarget(target: Target, watcher: Watcher<unknown>): () => void {
  if (typeof target === 'string') return watchDoc(target, watcher);
  return Array.isArray(target) ? watchDocs(target, watcher) : watchQuery(target, watcher);
}

function useLive<Data>(
  target: Target | null,
  { keep }: LiveOptions,
  key = JSON.stringify(target),
): Live<Data> {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [heard, setHeard] = useState<Heard>();
  const kept = useAppSelector(
    (state) => keep && state.kept.answers.find((answer) => answer.key === key),
  );
  // As text, a query that is written out afresh on each render stays the same.
  const targetText = JSON.stringify(target);
  const subject = `${useUser()?.id} ${key}`;
  const round = `${targetText} ${attempt}`;

  useEffect(() => {
    const wanted = JSON.parse(targetText) as Target | null;
    if (wanted === null || !online) return;
    const watcher: Watcher<unknown> = {
      onData(data) {
        const answer = { data, updatedAt: serverNow() };
        setHeard({ subject, round, answer });
        if (keep) dispatch(answerKept({ key, keep, ...answer }));
      },
      onDrop(failure) {
        setHeard((last) => ({ ...(last?.subject === subject && last), subject, round, failure }));
      },
    };
    const stop = watchTarget(wanted, watcher);
    return () => {
      stop();
      setHeard((last) => last && { ...last, round: null });
    };
  }, [dispatch, keep, key, online, round, subject, targetText]);

  const current = heard?.subject === subject ? heard : undefined;
  const confirmed = current?.round === round;
  const dropped = confirmed ? current.failure : undefined;
  const answer = current?.answer ?? kept;
  return {
    ...remoteState({
      wanted: target !== null,
      data: answer?.data as Data | undefined,
      confirmed,
      failure: online ? dropped : OFFLINE,
    }),
    updatedAt: answer?.updatedAt ?? null,
    retry: useCallback(() => setAttempt((count) => count + 1), []),
  };
}

/** Follows a document. `data` is null when there is none. A null path follows nothing. */
export function useLiveDoc<Doc>(path: string | null, options: LiveOptions = {}) {
  return useLive<Doc | null>(path, options);
}

const NO_DOCS = remoteState<never[]>({
  wanted: true,
  data: [],
  confirmed: true,
  failure: undefined,
});

/** Follows a few documents that no query may list. Missing ones are left out. */
export function useLiveDocs<Doc>(paths: string[] | null, options: LiveOptions = {}): Live<Doc[]> {
  const docs = useLive<Doc[]>(paths, options);
  return paths?.length === 0 ? { ...docs, ...NO_DOCS } : docs;
}

export function useLiveQuery<Doc>(spec: QuerySpec | null, options: LiveOptions = {}) {
  return useLive<Doc[]>(spec, options);
}

/**
 * A long list, all of it live, that starts with `spec.limit` rows. Each `loadMore` doubles it:
 * a longer query is billed afresh, and doubling keeps the total under twice the rows asked for.
 */
export function useLivePages<Doc>(
  spec: (QuerySpec & { limit: number }) | null,
  options: LiveOptions = {},
) {
  const key = `pages ${JSON.stringify(spec)}`;
  const [grown, setGrown] = useState<{ key: string; limit: number }>();
  const longer = grown?.key === key;
  const limit = longer ? grown.limit : (spec?.limit ?? 0);
  const list = useLive<Doc[]>(spec && { ...spec, limit }, options, key);
  const hasMore = list.fresh && list.data?.length === limit;

  return {
    ...list,
    hasMore,
    loadingMore: longer && !list.fresh && !list.stale && !list.error,
    loadMore() {
      if (hasMore) setGrown({ key, limit: limit * 2 });
    },
  };
}
