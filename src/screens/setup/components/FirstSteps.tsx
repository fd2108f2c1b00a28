import type { FC } from 'react';

export const FirstSteps: FC = () => null;
