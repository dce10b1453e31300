import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';
import type { HttpClient } from '../services/http/httpClient';
import type { TokenStore } from '../services/http/tokenStore';
import type { AppServices } from '../services/interfaces/appServices';
import type { SendRequest } from './api/sendRequest';
import type { createRootReducer } from './rootReducer';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

export interface ThunkExtra {
  services: AppServices;
  httpClient: HttpClient;
  tokenStore: TokenStore;
  sendRequest: SendRequest;
  /** Held while a new write is being persisted, so that it is not sent before that. */
  writeQueueMutex: Mutex;
  /** Writes all persisted slices to storage. Resolves to false if the queue's write failed. */
  flushState(): Promise<boolean>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
