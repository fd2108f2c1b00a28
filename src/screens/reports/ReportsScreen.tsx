import type { FC } from 'react';

export const ReportsScreen: FC = () => null;
