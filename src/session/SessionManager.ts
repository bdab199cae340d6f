import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';
import { createAuthenticatedClient } from '@/api/httpClient';
import { createQueryClient } from '@/api/queryClient';
import { createSyncApi } from '@/api/syncApi';
import type { ApiSchema } from '@/api/types';
import type { Services } from '@/services/services';
import { RecordCache } from '@/sync/RecordCache';
import { SerialQueue } from '@/sync/SerialQueue';
import { SyncEngine } from '@/sync/SyncEngine';
import { UserStorage } from '@/sync/UserStorage';
import { createId } from '@/utils/ids';

/** The iOS keychain keeps the token after a reinstall. This key does not survive one, so it decides who is signed in. */
const USER_ID_KEY = 'signedInUserId';

/** Everything that belongs to the signed-in user. */
export interface Session {
  userId: string;
  engine: SyncEngine;
  storage: UserStorage;
  httpClient: AxiosInstance;
  queryClient: QueryClient;
}

export interface SessionState {
  /** `unreadable` is a keychain or storage error, which does not mean signed out. `expired` follows a 401. */
  status: 'loading' | 'unreadable' | 'signedOut' | 'expired' | 'signedIn';
  session: Session | null;
}

export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'loading', session: null }));
  private readonly queue = new SerialQueue();

  constructor(
    private readonly services: Services,
    private readonly httpClient: AxiosInstance,
  ) {}

  /** Opens the stored session, unless the state is already known. */
  restoreSession(): Promise<void> {
    return this.queue.runOperation(async () => {
      const { status } = this.store.getState();
      if (status !== 'loading' && status !== 'unreadable') return;
      try {
        const userId = await this.services.storage.getItem(USER_ID_KEY);
        const token = userId && (await this.services.tokenStorage.readToken());
        if (userId && token) this.openSession(userId, token);
        else this.store.setState({ status: 'signedOut' });
      } catch (error) {
        this.services.crashReporter.recordError(error);
        this.store.setState({ status: 'unreadable' });
      }
    });
  }

  signIn(request: ApiSchema<'SignInRequest'>): Promise<void> {
    return this.queue.runOperation(async () => {
      const { data } = await this.httpClient.post<ApiSchema<'SignInResponse'>>('/auth/session', request);
      // In this order, an interruption never pairs one user's outbox with another user's token.
      await this.services.storage.removeItem(USER_ID_KEY);
      await this.services.tokenStorage.saveToken(data.token);
      await this.services.storage.setItem(USER_ID_KEY, data.profile.id);
      this.openSession(data.profile.id, data.token);
    });
  }

  /** Erases the user's cache and outbox from the phone. The caller warns about unsynced changes first. */
  async signOut(): Promise<void> {
    const { session } = this.store.getState();
    if (!session) return;
    // Signing out must work offline. A token that is not revoked expires on the server.
    session.httpClient.delete('/auth/session').catch(() => undefined);
    await this.eraseSession(session);
  }

  /** Resolves to false when the sync failed. */
  async syncInBackground(): Promise<boolean> {
    await this.restoreSession();
    const { session, status } = this.store.getState();
    return session ? session.engine.flushChanges() : status !== 'unreadable';
  }

  private openSession(userId: string, token: string): void {
    const storage = new UserStorage(this.services.storage, userId);
    const httpClient = createAuthenticatedClient(this.httpClient, token, (isAccountDeleted) => {
      const closing = isAccountDeleted ? this.eraseSession(session) : this.expireSession(session);
      closing.catch((error: unknown) => this.services.crashReporter.recordError(error));
    });
    const reportError = (error: unknown): void => {
      if (this.store.getState().session === session) this.services.crashReporter.recordError(error);
    };
    const engine = new SyncEngine({ api: createSyncApi(httpClient), storage, createId, reportError });
    const session: Session = { userId, engine, storage, httpClient, queryClient: createQueryClient() };
    this.store.setState({ status: 'signedIn', session });
    void engine.runSync();
  }

  /** Erases the cache. The outbox and other unsent work stay, until the same user signs in again. */
  private expireSession(session: Session): Promise<void> {
    return this.queue.runOperation(async () => {
      if (this.store.getState().session !== session) return;
      // `closeSession` closes the session's own storage.
      const cache = new RecordCache(new UserStorage(this.services.storage, session.userId));
      await Promise.all([this.closeSession(session, 'expired'), cache.removeSnapshot()]);
    });
  }

  private eraseSession(session: Session): Promise<void> {
    return this.queue.runOperation(async () => {
      if (this.store.getState().session !== session) return;
      await Promise.all([this.closeSession(session, 'signedOut'), session.storage.wipeStorage()]);
    });
  }

  private async closeSession(session: Session, status: 'signedOut' | 'expired'): Promise<void> {
    session.engine.stopSyncing();
    session.storage.closeStorage();
    this.store.setState({ status, session: null });
    await this.services.storage.removeItem(USER_ID_KEY);
    await this.services.tokenStorage.deleteToken();
    await this.services.sharing.deleteSharedFiles();
  }
}
