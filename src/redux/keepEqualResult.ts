import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

/** Selector options: a result with the same members is the same result, and renders nothing. */
export const keepEqualResult = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};
