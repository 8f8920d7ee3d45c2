import {createAction} from '@reduxjs/toolkit';

import type {HttpHeaders} from '../platform/types';

/** The server answered 401 to a request that carried `token`. */
export const tokenRejected = createAction<{token: string}>('api/tokenRejected');

export const buildAuthHeaders = (token: string | null): HttpHeaders =>
  token ? {Authorization: `Bearer ${token}`} : {};
