import type { QaReply } from '@naranhi/core/lib/contract/qa';
import { nextKstMidnight } from '@naranhi/core/lib/kst';
import { compareCodeUnits } from '@naranhi/core/utils/text';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, useStore, type StoreApi } from 'zustand';
import { storedExchangeSchema, type Exchange, type StoredExchange } from '../lib/conversation';
import { failureKind, type Api, type FailureKind } from '../lib/ports/api';
import type { Device } from '../lib/ports/device';
import { useServices } from './context';
import type { InstallService } from './install';
import type { PreferencesService } from './preferences';
import { refreshQuota, setQuota } from './quota';
import type { Storage } from './storage';

/** Fifty days of questions, in well under a megabyte. The oldest go first. */
const MAX_EXCHANGES = 150;

type Exchanges = ReadonlyMap<string, Exchange>;

export interface QuestionsService {
  stored: StoreApi<Exchanges>;
  /** Attempts since launch. They hold an answer even if the phone is too full to store it. */
  attempts: StoreApi<Exchanges>;
  /** Unsent text by product, kept in memory so that leaving the screen loses nothing. */
  drafts: StoreApi<ReadonlyMap<string, string>>;
  /** Rejects only when the phone cannot store the exchange. A failed call is shown in it. */
  ask(question: Pick<Exchange, 'productId' | 'question' | 'policyVersion'>): Promise<void>;
  /** Sends the same request again, which the server never counts twice. */
  retry(exchange: Exchange): Promise<void>;
}

interface Parts {
  api: Api;
  device: Device;
  storage: Storage;
  queryClient: QueryClient;
  install: InstallService;
  preferences: PreferencesService;
}

function oldestFirst(exchanges: Exchanges): Exchange[] {
  return [...exchanges.values()].sort((a, b) => compareCodeUnits(a.createdAt, b.createdAt));
}

export function createQuestions(parts: Parts): QuestionsService {
  const { api, device, storage, queryClient, install, preferences } = parts;
  const history = storage.collection({
    name: 'question',
    version: 1,
    schema: storedExchangeSchema,
  });
  const attempts = createStore<Exchanges>(() => new Map());
  const drafts = createStore<ReadonlyMap<string, string>>(() => new Map());
  storage.onWipe(() => {
    attempts.setState(new Map(), true);
    drafts.setState(new Map(), true);
  });

  function show(exchange: Exchange): void {
    attempts.setState(new Map(attempts.getState()).set(exchange.id, exchange), true);
  }

  async function store(exchange: StoredExchange): Promise<void> {
    await history.put(exchange.id, exchange);
    for (const { id } of oldestFirst(history.store.getState()).slice(0, -MAX_EXCHANGES)) {
      await history.remove(id);
    }
  }

  async function call({ id, productId, question }: Exchange): Promise<QaReply | FailureKind> {
    const language = preferences.language();
    const installId = await install.id();
    try {
      return await api.ask({ installId, productId, question, requestId: id, language });
    } catch (error) {
      return failureKind(error);
    }
  }

  async function send({ pending, failure, ...exchange }: Exchange): Promise<void> {
    // A keyboard can submit twice as it ends a Hangul syllable. Only the first may go out.
    const busy = [...attempts.getState().values()].some(
      (attempt) => attempt.pending && attempt.productId === exchange.productId,
    );
    if (busy) return;

    const wiped = storage.watchForWipe();
    let outcome: Exchange = exchange;
    show({ ...exchange, pending: true });
    try {
      // Stored first, so that an answer lost to a closed app can be fetched again for free.
      await store(exchange);
      const reply = await call(exchange);
      if (wiped()) return;
      if (typeof reply === 'string') {
        outcome = { ...exchange, failure: reply };
        await recount(reply);
      } else {
        const { remaining, resetsAt, ...answer } = reply;
        outcome = { ...exchange, answer };
        await Promise.all([setQuota(queryClient, { remaining, resetsAt }), store(outcome)]);
      }
    } finally {
      if (!wiped()) show(outcome);
    }
  }

  async function recount(failure: FailureKind): Promise<void> {
    const resetsAt = nextKstMidnight(new Date()).toISOString();
    if (failure === 'quotaSpent') await setQuota(queryClient, { remaining: 0, resetsAt });
    else if (failure !== 'rateLimited') refreshQuota(queryClient);
  }

  return {
    stored: history.store,
    attempts,
    drafts,
    ask: (question) =>
      send({ ...question, id: device.newId(), createdAt: new Date().toISOString(), answer: null }),
    retry: send,
  };
}

/** One product's questions and answers, oldest first. */
export function useConversation(productId: string): Exchange[] {
  const { stored, attempts } = useServices().questions;
  const exchanges = new Map([...useStore(stored), ...useStore(attempts)]);
  return oldestFirst(exchanges).filter((exchange) => exchange.productId === productId);
}

export function useDraft(productId: string): [string, (text: string) => void] {
  const { drafts } = useServices().questions;
  return [
    useStore(drafts, (texts) => texts.get(productId) ?? ''),
    (text) => drafts.setState(new Map(drafts.getState()).set(productId, text), true),
  ];
}
