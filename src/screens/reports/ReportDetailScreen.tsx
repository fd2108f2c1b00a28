import type { FC } from 'react';

export const ReportDetailScreen: FC = () => null;
