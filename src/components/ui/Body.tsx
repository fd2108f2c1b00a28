import type { FC } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useBodyScroll } from './useBodyScroll';

/** A screen's scrolling column of cards. Long lists use CardList. */
export const Body: FC<ScrollViewProps> = props => (
  <ScrollView {...useBodyScroll()} {...props} />
);
