import { useState } from 'react';

/** Keeps the first loaded result of a query, so that a later change never replaces an open form. */
export function useFirstResult<Result>(result: Result | undefined): Result | undefined {
  const [firstResult, setFirstResult] = useState(result);
  if (firstResult === undefined && result !== undefined) setFirstResult(result);
  return firstResult;
}
