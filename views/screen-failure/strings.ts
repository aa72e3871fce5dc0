export const strings = {
  title: 'This screen cannot be shown',
  detail: (cause: string): string => `${cause} What you have saved is kept.`,
  retry: 'Retry',
};
