export const NOT_STORED =
  'This could not be saved on the phone. Free up some storage and try again.';
