import { useEffect } from 'react';

/** Tells a parent through `onChange` whenever `isSet` changes, and clears it on unmount. */
export function useReportedFlag(isSet, onChange) {
  useEffect(() => {
    onChange?.(isSet);
    return () => onChange?.(false);
  }, [isSet, onChange]);
}
