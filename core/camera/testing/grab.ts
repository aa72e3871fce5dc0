export const startStreaming = async camera => {
  await camera.connect();
  await camera.startStream();
};
