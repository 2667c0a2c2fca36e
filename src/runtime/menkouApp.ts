import {
  authEndpoints,
  pairingEndpoints,
  type ApiError,
  type SessionTokens,
} from '@menkou/contract';
import { createStore } from 'zustand/vanilla';
import { createHttpClient } from '../data/httpClient';
import { clearOfflineCache } from '../data/offlineCache';
import { readTokens, writeTokens } from '../data/tokenManager';
import { ignoreError, toApiError } from '../domain/errors';
import type { NotificationLink } from '../domain/notifications';
import type { Platform } from '../domain/platform';
import { createFormatter } from '../i18n/formatter';
import { createService } from '../infrastructure/services/service';
import { createPreferences } from './preferences';
import { openSession, type Session } from './session';
import { applyCallAction } from './systemCallSync';

type AppStatus =
  | { status: 'starting' | 'signedOut' }
  | { status: 'failed'; error: ApiError }
  | { status: 'signedIn'; session: Session };

/** The running app. An entry point creates one, and it lives whether or not a screen is mounted. */
export class MenkouApp {
  readonly store = createStore<AppStatus>(() => ({ status: 'starting' }));
  readonly platform;
  readonly preferences;
  /** A tapped notification that the screens have not opened yet. */
  readonly openedNotification = createStore<{ link: NotificationLink | null }>(() => ({
    link: null,
  }));
  private readonly client;
  private readonly auth;
  /** Raised whenever the session closes, so that one still opening is discarded. */
  private sessionGeneration = 0;

  constructor(platform: Platform) {
    this.platform = platform;
    this.client = createHttpClient(platform.serverUrl);
    this.auth = createService(this.client, { ...authEndpoints, ...pairingEndpoints });
    this.preferences = createPreferences(platform);
    platform.notifier.subscribeToOpen(link => this.openedNotification.setState({ link }));
    platform.systemCalls?.subscribeToActions((action, callId) => {
      const state = this.store.getState();
      if (state.status === 'signedIn') {
        applyCallAction(state.session.call, action, callId);
      }
    });
  }

  /** Opens the stored session, if there is one. Also retries a start that failed. */
  start(): Promise<void> {
    return this.replaceSession(() => this.preferences.load());
  }

  requestCode(phone: string) {
    return this.auth.requestCode({ phone });
  }

  async signIn(phone: string, code: string): Promise<void> {
    await this.adoptTokens(await this.auth.verifyCode({ phone, code, ...this.platform.device }));
  }

  async pairPanel(code: string): Promise<void> {
    await this.adoptTokens(await this.auth.pairPanel({ code, ...this.platform.device }));
  }

  signOut(): Promise<void> {
    const { secretStorage, storage } = this.platform;
    return this.replaceSession(async () => {
      const tokens = await readTokens(secretStorage).catch(() => null);
      await secretStorage.clear();
      await clearOfflineCache(storage);
      await this.preferences.update({ isBiometricLockOn: false });
      if (tokens) {
        this.revokeTokens(tokens);
      }
    });
  }

  private adoptTokens(tokens: SessionTokens): Promise<void> {
    return this.replaceSession(async () => {
      await clearOfflineCache(this.platform.storage);
      await writeTokens(this.platform.secretStorage, tokens);
    });
  }

  /** Without a network, the token stays in memory only and is revoked when the network returns. */
  private revokeTokens({ refreshToken }: SessionTokens): void {
    const sendRequest = () =>
      this.auth.signOut({ refreshToken }).then(() => unsubscribe(), ignoreError);
    const unsubscribe = this.platform.network.subscribe(sendRequest);
    sendRequest();
  }

  /** Closes the current session, runs `prepareStorage`, and opens whatever session is then stored. */
  private async replaceSession(prepareStorage: () => Promise<void>): Promise<void> {
    const generation = ++this.sessionGeneration;
    const previous = this.store.getState();
    if (previous.status === 'signedIn') {
      previous.session.dispose();
    }
    this.store.setState({ status: 'starting' }, true);
    const next = await prepareStorage()
      .then(() => this.openStoredSession())
      .catch((error): AppStatus => ({ status: 'failed', error: toApiError(error) }));
    if (generation === this.sessionGeneration) {
      this.store.setState(next, true);
      this.updateStandby(next);
    } else if (next.status === 'signedIn') {
      next.session.dispose();
    }
  }

  /** A failed start changes nothing, because the person is still signed in. */
  private updateStandby(state: AppStatus): void {
    const { systemCalls } = this.platform;
    if (state.status === 'signedIn') {
      systemCalls?.setStandby(state.session.getFormatter().t('calls.standby'));
    } else if (state.status === 'signedOut') {
      systemCalls?.setStandby(null);
    }
  }

  private async openStoredSession(): Promise<AppStatus> {
    const initialTokens = await readTokens(this.platform.secretStorage);
    if (!initialTokens) {
      return { status: 'signedOut' };
    }
    const session = await openSession({
      platform: this.platform,
      client: this.client,
      initialTokens,
      createFormatter: timezone =>
        createFormatter(this.preferences.store.getState().language, timezone),
      onSessionEnded: () => this.signOut(),
      onScopeChanged: () => this.replaceSession(() => clearOfflineCache(this.platform.storage)),
    });
    return { status: 'signedIn', session };
  }
}
