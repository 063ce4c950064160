import { useEffect, useState } from "react";

/** Whole seconds left, counted from when the component appears. */
export function useCountdown(totalSec: number): number {
  const [leftSec, setLeftSec] = useState(totalSec);
  useEffect(() => {
    const ticker = setInterval(() => setLeftSec((left) => Math.max(0, left - 1)), 1000);
    return () => clearInterval(ticker);
  }, []);
  return leftSec;
}
