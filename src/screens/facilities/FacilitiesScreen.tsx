import type { FC } from 'react';

export const FacilitiesScreen: FC = () => null;
