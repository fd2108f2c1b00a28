import type { FC } from 'react';

export const OpenTasksScreen: FC = () => null;
