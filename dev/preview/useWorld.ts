import { SECOND } from '@doorpost/domain';
import { useEffect, useState } from 'react';
import { onWorldChange, readWorld, type World } from './world';

export function useWorld(): World {
  const [world, setWorld] = useState(readWorld);
  useEffect(() => onWorldChange(() => setWorld(readWorld())), []);
  return world;
}

export function usePhoneTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);
  return now + useWorld().clockOffset;
}
