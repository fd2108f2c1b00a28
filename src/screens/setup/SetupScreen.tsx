import type { FC } from 'react';

export const SetupScreen: FC = () => null;
