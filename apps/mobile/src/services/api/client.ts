import { onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError, isCancel, type InternalAxiosRequestConfig } from 'axios';
import { queryClient, queryKeys } from '../query-client';
import { endSession, getSession } from '../session-store';
import { showToast } from '../toast-store';
import { toApiError, type ApiError } from './api-error';
import { getErrorMessage } from './error-messages';
import type { ErrorResponse } from './types';

const REQUEST_TIMEOUT_MS = 8000;

function readApiUrl(): string {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL is not set');
  return apiUrl.replace(/\/$/, '');
}

export const API_URL = readApiUrl();

/** Sends the session token with every request, and rejects with `ApiError`. */
export const apiClient = axios.create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

export function formatBearerToken(token: string): string {
  return `Bearer ${token}`;
}

function getAuthorizationHeader(): string | undefined {
  const session = getSession();
  return session ? formatBearerToken(session.token) : undefined;
}

function handleLostAccess(error: ApiError): void {
  const session = getSession();
  if (!session) return;
  if (error.code === 'unauthenticated') {
    endSession();
    showToast(getErrorMessage(error));
  }
  if (isMembershipError(error)) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.profile(session.userId) });
  }
}

export function isMembershipError({ code }: ApiError): boolean {
  return code === 'household_required' || code === 'household_mismatch';
}

// Android reports a timeout as a network error, so only the elapsed time tells them apart.
const deadlinesByRequest = new WeakMap<InternalAxiosRequestConfig, number>();

function hasTimedOut(request: InternalAxiosRequestConfig | undefined): boolean {
  const deadline = request && deadlinesByRequest.get(request);
  return deadline !== undefined && Date.now() >= deadline;
}

apiClient.interceptors.request.use((config) => {
  deadlinesByRequest.set(config, Date.now() + (config.timeout ?? REQUEST_TIMEOUT_MS));
  config.headers.Authorization ??= getAuthorizationHeader();
  return config;
});

apiClient.interceptors.response.use(
  (response) => {
    onlineManager.setOnline(true);
    return response;
  },
  (error: unknown) => {
    if (isCancel(error) || !isAxiosError<ErrorResponse>(error)) throw error;
    const apiError = toApiError(error, hasTimedOut(error.config));
    onlineManager.setOnline(apiError.status !== null);
    // A late answer to an earlier session's request must not end the current session.
    if (error.config?.headers.Authorization === getAuthorizationHeader()) {
      handleLostAccess(apiError);
    }
    throw apiError;
  },
);
