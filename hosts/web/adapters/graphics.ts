export const watchGraphics = (onLost: () => void): (() => void) => {
  // The event does not bubble.
  document.addEventListener('webglcontextlost', onLost, true);
  return () => document.removeEventListener('webglcontextlost', onLost, true);
};
