import { useState } from 'react';

/**
 * Returns the first loaded value of `record`, for the baseline of an edit form. The form then
 * stays mounted, with its draft, when the record changes or is deleted.
 */
export function useBaseline<Value>(record: Value | undefined): Value | undefined {
  const [baseline, setBaseline] = useState(record);
  if (baseline === undefined && record !== undefined) setBaseline(record);
  return baseline;
}
